import type { Device } from '@shared/device/types';
import type { Session } from '@shared/session/session';
import type { Scope } from '@shared/utils/scope';

import type { ChatStore } from '../store/chatStore';

export const RETRY_DELAY_MS = 3000;

/** What each part of the chat engine works with. */
export interface EngineContext extends Pick<
  Session,
  'memberId' | 'api' | 'socket' | 'storage' | 'queryClient'
> {
  store: ChatStore;
  lifecycle: Device['lifecycle'];
  files: Device['files'];
  scope: Scope;
}
