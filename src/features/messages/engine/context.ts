import type { Session } from '@shared/session/session';

import type { ChatStore } from '../store/chatStore';

/** What each part of the message engine works with. */
export interface EngineContext extends Session {
  store: ChatStore;
}
