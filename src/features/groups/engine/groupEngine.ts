import { createMessageEngine } from '@features/messages';
import type { Engine, Session } from '@shared/session/session';

import { groupService } from '../services/groupService';
import { CHANGE_GROUP } from '../store/kinds';

export function createGroupEngine(session: Session): Engine {
  session.outbox.handle(CHANGE_GROUP, async ({ payload: { chatId, changes }, uploadIds }) => {
    await groupService.change(session.api, chatId, { avatar_id: uploadIds[0], ...changes });
    await session.engineOf(createMessageEngine).catchUp.run();
  });

  return {};
}
