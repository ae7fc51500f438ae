import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useRefetchOn } from '@shared/session/useRefetchOn';
import { useSession } from '@shared/session/useSession';

import { createChatEngine, type ChatEngine } from '../engine/chatEngine';
import { STARS_KEY } from '../hooks/message/useStars';
import { ChatEngineContext } from '../hooks/useChatEngine';

/** Runs the chat engine for the session, and shows its children once the saved chats are in. */
export function ChatsProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const device = useDevice();
  const toast = useToast();
  const { showBoundary } = useErrorBoundary();
  const [engine, setEngine] = useState<ChatEngine | null>(null);

  useEffect(() => {
    const starting = createChatEngine(session, device);

    starting.store.subscribe(({ refusedChange }, before) => {
      if (refusedChange !== before.refusedChange) toast.showError(refusedChange);
    });
    starting.start().then(() => setEngine(starting), showBoundary);
    return () => starting.stop();
  }, [session, device, toast, showBoundary]);

  useRefetchOn('star.changed', STARS_KEY);

  return engine && <ChatEngineContext value={engine}>{children}</ChatEngineContext>;
}
