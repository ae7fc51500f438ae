import type { ReactNode } from 'react';

import {
  useFollowPresses,
  useReportAnsweredCall,
  useReportChatOnScreen,
} from '../hooks/useNoticeNavigation';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Ties the notifier to the signed-in member and their screens. It sits beside the navigator. */
export function MemberNotifications(): ReactNode {
  usePushRegistration();
  useReportChatOnScreen();
  useReportAnsweredCall();
  useFollowPresses();

  return null;
}
