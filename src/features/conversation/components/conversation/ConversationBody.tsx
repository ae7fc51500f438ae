import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { unsentMessagesIn, useTranscript, type Chat, type Transcript } from '@features/messages';
import { EmptyState } from '@shared/components/EmptyState';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';
import { colors } from '@shared/theme/tokens';

import type { Place } from '../../hooks/conversation/usePlace';
import { toRows } from '../../store/rows';
import { MessageList } from './MessageList';

const APPEARS_LATE = {
  animationName: { from: { opacity: 0 }, '75%': { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 600,
};

interface Props {
  chat: Chat;
  place: Place | null;
  separatedIds: string[];
}

interface TimelineProps extends Props {
  place: Place;
  transcript: Transcript;
}

export function ConversationBody({ chat, place, separatedIds }: Props): ReactNode {
  const transcript = useTranscript(chat.id);
  if (!transcript || !place) return <Finding />;

  return <Timeline chat={chat} place={place} separatedIds={separatedIds} transcript={transcript} />;
}

/** A place that is on the disk is found at once, and a spinner would only flash. */
function Finding(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 justify-center">
      <Animated.View style={APPEARS_LATE}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.secondary} />
      </Animated.View>
    </View>
  );
}

function Timeline({ chat, place, separatedIds, transcript }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const unsent = useWaiting(entries => unsentMessagesIn(entries, chat.id));
  const isGroup = chat.kind === 'group';
  const { unreadAfter } = place;

  const rows = useMemo(
    () => toRows(transcript, unsent, { memberId, isGroup, unreadAfter, separatedIds }),
    [transcript, unsent, memberId, isGroup, unreadAfter, separatedIds],
  );

  if (rows.length === 0 && transcript.from === null) {
    return (
      <ScrollBody>
        <EmptyState
          icon="waving-hand"
          title={t('conversation.noMessages')}
          hint={t('conversation.noMessagesHint')}
        />
      </ScrollBody>
    );
  }

  return <MessageList key={place.visit} transcript={transcript} rows={rows} place={place} />;
}
