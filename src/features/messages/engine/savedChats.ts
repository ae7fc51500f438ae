import { difference, noop } from 'es-toolkit';
import * as z from 'zod';

import type { Engine } from '@shared/session/session';
import { createChore } from '@shared/utils/chore';
import { paced } from '@shared/utils/paced';

import { type Chat } from '../store/chat';
import { savedChatSchema } from '../store/savedShapes';
import type { EngineContext } from './context';
import type { HeldHistories } from './heldHistories';

const SAVE_INTERVAL_MS = 500;

/** Keeps the chats' rows and histories on disk. Launch reads only the rows. */
export function createSavedChats(context: EngineContext, held: HeldHistories): Required<Engine> {
  const { store, storage, scope } = context;
  const savedRows = new Map<string, Chat>();
  let savedEpoch: string | null = null;
  let savedCursor: string | null = null;

  // A row's revision vouches for its history, so the history is written first.
  const save = createChore('saving chats', context, async () => {
    const { chats, epoch, marksCursor } = store.getState();
    await held.save();

    for (const chat of Object.values(chats)) {
      if (savedRows.get(chat.id) !== chat) await storage.write(`chat:${chat.id}`, chat);
      savedRows.set(chat.id, chat);
    }
    for (const id of difference([...savedRows.keys()], Object.keys(chats))) {
      await storage.remove(`chat:${id}`);
      savedRows.delete(id);
    }

    if (epoch !== savedEpoch) await storage.write('epoch', epoch);
    savedEpoch = epoch;
    if (marksCursor !== savedCursor) await storage.write('marksCursor', marksCursor);
    savedCursor = marksCursor;
  });

  return {
    async restore() {
      const rows = await storage.readAll('chat:', savedChatSchema);

      for (const row of rows) savedRows.set(row.id, row);
      savedEpoch = await storage.read('epoch', z.string());
      savedCursor = await storage.read('marksCursor', z.string());
      store.setState({
        chats: Object.fromEntries(savedRows),
        epoch: savedEpoch,
        marksCursor: savedCursor,
      });
    },

    start() {
      const saveSoon = paced(context, SAVE_INTERVAL_MS, save.nudge);
      const savedParts = ['chats', 'histories', 'epoch', 'marksCursor'] as const;

      scope.onClose(
        store.subscribe((state, before) => {
          if (savedParts.some(part => state[part] !== before[part])) saveSoon();
        }),
      );
    },

    async close() {
      // The chore has logged a failure, and the next launch catches up with what was not saved.
      await save.run().catch(noop);
      await held.close();
    },
  };
}
