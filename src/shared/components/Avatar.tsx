import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tintFor } from '../theme/tints';
import { colors, type Color } from '../theme/tokens';
import { firstNameOf, initialsOf } from '../utils/names';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const SIZES = { tiny: 26, small: 40, medium: 52, large: 104 };
const SMALLEST_FONT = 12;

interface Props {
  /** A profile, or anything else with an id and a name. */
  of: { id: string; display_name: string; avatar_url?: string | null };
  size?: keyof typeof SIZES;
  tint?: Color;
  isOnline?: boolean;
}

export function Avatar({
  of,
  size = 'medium',
  tint = tintFor(of.id),
  isOnline = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const side = SIZES[size];
  const fontSize = Math.max(side * 0.35, SMALLEST_FONT);

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: side, height: side, backgroundColor: colors[tint] }}
    >
      <Text
        aria-hidden
        variant="display"
        color="ground"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.7 }}
      >
        {initialsOf(size === 'tiny' ? firstNameOf(of.display_name) : of.display_name)}
      </Text>
      {of.avatar_url && (
        <View className="absolute inset-0 overflow-hidden rounded-full">
          <RemoteImage url={of.avatar_url} />
        </View>
      )}
      {isOnline && (
        <View
          accessible
          role="img"
          aria-label={t('common.online')}
          className="absolute -bottom-0.5 -right-0.5 h-4 w-4 rounded-full border-[3px] border-ground bg-success"
        />
      )}
    </View>
  );
}
