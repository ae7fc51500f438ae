import type { CallParticipant } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import type { CallStream } from '@shared/device/calling';
import { useDevice } from '@shared/device/useDevice';

import { Tint } from './Tint';

interface Props {
  profile: CallParticipant['profile'];
  caption: string;
  isMuted: boolean;
  /** Covers the avatar from its first frame on. */
  video?: CallStream | null;
  isMirrored?: boolean;
  /** For a tile that lies over another. */
  isOnTop?: boolean;
  /** Marks someone who cannot be heard, also where the caption is cut short. */
  awayIcon?: IconName | false;
  size: 'small' | 'medium' | 'large';
}

export function Tile({
  profile,
  caption,
  isMuted,
  video,
  isMirrored = false,
  isOnTop = false,
  awayIcon = false,
  size,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { Video } = useDevice().calling;

  return (
    <Tint of={profile}>
      <View className="pb-7">
        <Avatar of={profile} size={size} />
      </View>
      {video && <Video stream={video} isMirrored={isMirrored} isOnTop={isOnTop} />}
      <View className="absolute inset-x-2 bottom-2 flex-row">
        <View className="shrink flex-row items-center gap-1 rounded-full bg-ground/80 px-2.5 py-1">
          {awayIcon && <Icon name={awayIcon} size={14} color="accent" />}
          {isMuted && <Icon name="mic-off" size={14} label={t('calls.muted')} />}
          <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
            {caption}
          </Text>
        </View>
      </View>
    </Tint>
  );
}
