import type { Devotional } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration, Player } from '@features/media';
import { Card } from '@shared/components/Card';
import { Section } from '@shared/components/Section';
import { Text } from '@shared/components/Text';

import { usePlayback } from '../hooks/usePlayback';
import { DevotionalRow } from './DevotionalRow';
import { SeekBar } from './SeekBar';

export function DevotionalList({ devotionals }: { devotionals: Devotional[] }): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);

  return (
    <Section title={t('faith.listen')}>
      <Card className="gap-3">
        {devotionals.length === 0 && <Text color="secondary">{t('faith.noDevotionals')}</Text>}

        {devotionals.map(devotional =>
          devotional.id === openId ? (
            <NowPlaying
              key={devotional.id}
              devotional={devotional}
              onStop={() => setOpenId(null)}
            />
          ) : (
            <DevotionalRow
              key={devotional.id}
              title={devotional.title}
              time={formatDuration(devotional.duration_s)}
              isPlaying={false}
              onPress={() => setOpenId(devotional.id)}
            />
          ),
        )}
      </Card>
    </Section>
  );
}

interface NowPlayingProps {
  devotional: Devotional;
  onStop: () => void;
}

function NowPlaying({ devotional, onStop }: NowPlayingProps): ReactNode {
  const { playerProps, position, toggle, seek } = usePlayback(devotional, onStop);

  return (
    <View>
      <DevotionalRow
        title={devotional.title}
        time={`${formatDuration(position)} / ${formatDuration(devotional.duration_s)}`}
        isPlaying={!playerProps.isPaused}
        onPress={toggle}
      />
      <SeekBar position={position} duration={devotional.duration_s} onSeek={seek} />
      <Player {...playerProps} />
    </View>
  );
}
