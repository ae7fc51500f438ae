import type { ReactNode } from 'react';

import {
  useFollowPresses,
  useReportAnsweredCall,
  useReportChatOnScreen,
} from '../hooks/useNoticeNavigation';

/** Ties the notifier to the screens. It sits beside the navigator. */
export function MemberNotifications(): ReactNode {
  useReportChatOnScreen();
  useReportAnsweredCall();
  useFollowPresses();

  return null;
}
