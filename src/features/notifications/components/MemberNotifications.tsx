import type { ReactNode } from 'react';

import { useDevice } from '@shared/device/useDevice';

import {
  useFollowPresses,
  useReportAnsweredCall,
  useReportChatOnScreen,
} from '../hooks/useNoticeNavigation';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { StayConnectedOffer } from './StayConnectedOffer';

/** Ties the notifier to the signed-in member and their screens. It sits beside the navigator. */
export function MemberNotifications(): ReactNode {
  const { foregroundService } = useDevice();

  usePushRegistration();
  useReportChatOnScreen();
  useReportAnsweredCall();
  useFollowPresses();

  return foregroundService.isAvailable && <StayConnectedOffer />;
}
