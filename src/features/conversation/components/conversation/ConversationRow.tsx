import type { Message } from '@tapri/contract';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useSummary } from '@features/messages';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { colors } from '@shared/theme/tokens';

import type { Row } from '../../store/rows';
import { MessageRow } from '../message/MessageRow';
import { OutgoingRow } from '../message/OutgoingRow';
import { Selectable } from '../selection/Selectable';
import { CenterLine } from './CenterLine';

const HIGHLIGHT_MS = 1500;

interface Props {
  row: Row;
  isHighlighted: boolean;
}

export function ConversationRow({ row, isHighlighted }: Props): ReactNode {
  const dates = useDates();

  if (row.kind === 'day') return <CenterLine>{dates.day(row.time)}</CenterLine>;
  if (row.kind === 'unread') return <UnreadDivider />;
  if (row.kind === 'outgoing') return <OutgoingRow outgoing={row.outgoing} album={row.album} />;
  if (row.message.notice) return <NoticeLine message={row.message} />;

  return (
    <View>
      {isHighlighted && <Highlight />}
      <Selectable message={row.message} album={row.album}>
        <MessageRow message={row.message} album={row.album} {...row.marks} />
      </Selectable>
    </View>
  );
}

const NoticeLine = memo(function NoticeLine({ message }: { message: Message }): ReactNode {
  return <CenterLine>{useSummary(message).text}</CenterLine>;
});

function UnreadDivider(): ReactNode {
  const { t } = useTranslation();

  return (
    <Text variant="badge" color="accent" className="my-2 bg-surface py-1.5 text-center">
      {t('conversation.unreadDivider')}
    </Text>
  );
}

function Highlight(): ReactNode {
  const opacity = useSharedValue(0.25);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withDelay(HIGHLIGHT_MS, withTiming(0), ReduceMotion.Never)),
    [opacity],
  );

  return (
    <Animated.View
      testID="highlight"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }, fading]}
    />
  );
}
