import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaybackBar } from '@features/posts';

import type { Place } from '../store/rings';

interface Props {
  place: Place;
  /** How much of the current Update has played. */
  share: number;
}

/** One bar for each Update in the ring. */
export function RingProgress({ place: { ring, update }, share }: Props): ReactNode {
  const { t } = useTranslation();
  const current = ring.updates.indexOf(update);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('updates.position', { number: current + 1, count: ring.updates.length })}
      className="flex-row gap-1 pr-3"
    >
      {ring.updates.map(({ id }, index) => (
        <PlaybackBar key={id} share={index === current ? share : Number(index < current)} />
      ))}
    </View>
  );
}
