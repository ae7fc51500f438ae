import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { newestToMark, useMessageEngine, type Chat, type Transcript } from '@features/messages';
import { useIsInFront } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

/** Reads a chat through for as long as its newest messages are on screen, with the app in front. */
export function useMarkRead(chat: Chat, { hasNewer }: Transcript): void {
  const { markRead } = useMessageEngine();
  const newest = newestToMark(chat, useSession().memberId);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isSeen = isFocused && isInFront && !hasNewer;

  useEffect(() => {
    if (newest && isSeen) markRead(newest);
  }, [markRead, newest, isSeen]);
}
