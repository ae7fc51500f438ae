import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

import { createChatEngine, type ChatEngine } from '../engine/chatEngine';
import { ChatEngineContext } from '../hooks/useChatEngine';

/** Runs the chat engine for the session, and shows its children once the saved chats are in. */
export function ChatsProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [engine, setEngine] = useState<ChatEngine | null>(null);

  useEffect(() => {
    const starting = createChatEngine(session, device);

    starting.start().then(() => setEngine(starting), showBoundary);
    return () => starting.stop();
  }, [session, device, showBoundary]);

  return engine && <ChatEngineContext value={engine}>{children}</ChatEngineContext>;
}
