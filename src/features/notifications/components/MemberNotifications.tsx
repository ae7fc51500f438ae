import type { ReactNode } from 'react';

import {
  useFollowPresses,
  useReportAnsweredCall,
  useReportChatOnScreen,
} from '../hooks/useNoticeNavigation';
import { useStayConnectedService } from '../hooks/useStayConnectedService';

/** Ties the notifier to the signed-in member and their screens. It sits beside the navigator. */
export function MemberNotifications(): ReactNode {
  useStayConnectedService();
  useReportChatOnScreen();
  useReportAnsweredCall();
  useFollowPresses();

  return null;
}
