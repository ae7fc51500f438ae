import { omit } from 'es-toolkit';

import { createMessageEngine } from '@features/messages';
import type { Engine, Session } from '@shared/session/session';

import { PIN } from '../store/pins';

export function createPinEngine(session: Session): Engine {
  const { outbox, socket } = session;
  const { catchUp } = session.engineOf(createMessageEngine);

  outbox.handle(PIN, ({ payload }) =>
    socket.request('message.pin', omit(payload, ['chatId'])).then(catchUp.run),
  );

  return {};
}
