import { fitsInMessage } from '@tapri/contract';

import { READ, SEND } from '@features/messages';
import type { NoticePress } from '@shared/device/notifications';
import type { Session } from '@shared/session/session';

// The system keeps a closed app running only until a press has been handled.
const PATIENCE_MS = 20_000;

/** Marks a chat as read up to what its notification showed, and sends the reply if there is one. */
export async function answerFromShade(
  session: Session,
  { id: chatId, messageId, text = '' }: NoticePress,
): Promise<void> {
  const { outbox, drafts } = session;
  const body = text.trim();
  const entryIds: string[] = [];

  if (messageId)
    entryIds.push(outbox.add(READ, { conversation_id: chatId, message_id: messageId }));

  // The composer can say that it is too long, and the shade cannot.
  if (!fitsInMessage(body)) drafts.append(chatId, body);
  else if (body) entryIds.push(outbox.add(SEND, { chatId, content: { body } }));

  await untilSent(session, entryIds);
}

function untilSent({ outbox, scope }: Session, entryIds: string[]): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = outbox.store.subscribe(finishIfSent);

    function finish(): void {
      unsubscribe();
      scope.cancel(entryIds);
      resolve();
    }

    function finishIfSent(): void {
      if (!entryIds.some(outbox.has)) finish();
    }

    scope.schedule(entryIds, PATIENCE_MS, finish);
    finishIfSent();
  });
}
