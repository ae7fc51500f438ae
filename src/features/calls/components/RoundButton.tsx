import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

const TONES = { off: 'bg-highest', on: 'bg-text', danger: 'bg-danger', success: 'bg-success' };

interface Props {
  icon: IconName;
  caption: string;
  /** What a press does, where the caption alone does not say. */
  label?: string;
  tone?: keyof typeof TONES;
  isLarge?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function RoundButton({
  icon,
  caption,
  label = caption,
  tone = 'off',
  isLarge = false,
  ...press
}: Props): ReactNode {
  return (
    <Touchable
      {...press}
      aria-label={label}
      className={clsx('flex-1 items-center gap-1', press.disabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          isLarge ? 'h-[72px] w-[72px]' : 'h-12 w-12',
          TONES[tone],
        )}
      >
        <Icon name={icon} size={isLarge ? 32 : 24} color={tone === 'off' ? 'text' : 'ground'} />
      </View>
      <Text
        variant={isLarge ? 'detail' : 'caption'}
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {caption}
      </Text>
    </Touchable>
  );
}
