import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { PixelRatio, View, type PressableProps } from 'react-native';

import type { Color } from '../theme/tokens';
import { TapArea } from './TapArea';
import { Text } from './Text';

const LARGE_TEXT_SCALE = 1.5;

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  titleColor?: Color;
  titleLines?: number;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Part of the row, such as a time or a chevron. */
  trailing?: ReactNode;
  /** Buttons beside the row. They stay outside it, so that screen readers can reach them. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleLines = 1,
  subtitle,
  leading,
  trailing,
  actions,
  ...press
}: Props): ReactNode {
  // Beside large text, buttons would leave no room for a name.
  const isStacked = actions !== undefined && PixelRatio.getFontScale() >= LARGE_TEXT_SCALE;
  const width = isStacked ? 'w-full' : 'flex-1';

  const content = (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={titleColor} numberOfLines={titleLines}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </View>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      {press.onPress ? (
        <TapArea role="button" {...press} className={clsx(width, 'active:bg-raised')}>
          {content}
        </TapArea>
      ) : (
        <View className={width}>{content}</View>
      )}
      {actions !== undefined && <View className="flex-row items-center gap-2 pr-4">{actions}</View>}
    </View>
  );
}
