import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { colors } from '@shared/theme/tokens';

const BAR = {
  position: 'absolute',
  height: '100%',
  opacity: 0.22,
  transitionProperty: 'width',
  transitionDuration: 250,
} as const;

const MARKS = {
  radio: { on: 'check-circle', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const;

interface Props {
  role: keyof typeof MARKS;
  label: string;
  votes: number;
  voters: number;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PollOption({ label, votes, voters, isChosen, ...press }: Props): ReactNode {
  const { t } = useTranslation();
  const color = isChosen ? 'accent' : 'secondary';
  const percent = (100 * votes) / Math.max(voters, 1);

  return (
    <Touchable
      {...press}
      aria-checked={isChosen}
      aria-label={t('cards.poll.votes', { option: label, count: votes })}
      className="overflow-hidden rounded-xl bg-ground/40"
    >
      <Animated.View style={[BAR, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      <View className="min-h-11 flex-row items-center gap-2 px-3 py-1">
        <Icon name={MARKS[press.role][isChosen ? 'on' : 'off']} size={20} color={color} />
        <Text className="flex-1">{label}</Text>
        <Text variant="strong">{votes}</Text>
      </View>
    </Touchable>
  );
}
