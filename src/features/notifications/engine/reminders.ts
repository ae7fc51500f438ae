import { difference } from 'es-toolkit';

import type { Notice, ReminderKind } from '@shared/device/notifications';
import type { Engine, Session } from '@shared/session/session';
import { createTurns } from '@shared/utils/turns';

export interface Reminder extends Pick<Notice, 'id' | 'title' | 'body'> {
  /** Tells it from the others of its kind. `id` is what a press opens. */
  key: string;
  /** In milliseconds, by the phone's clock. */
  at: number;
}

/** Notifications that the phone shows by itself, with no server and with the app closed. */
interface Reminders extends Engine {
  /** Makes these the only ones of their kind, in the shade too. A past one is not shown anew. */
  set(kind: ReminderKind, reminders: Reminder[]): void;
}

export function createReminders({ device: { notifications }, scope, log }: Session): Reminders {
  const inTurn = createTurns();

  async function replace(kind: ReminderKind, reminders: Reminder[]): Promise<void> {
    const prefix = `${kind}:`;
    const before = (await notifications.listScheduled()).filter(key => key.startsWith(prefix));
    const coming = reminders.filter(({ at }) => at > Date.now());
    const keys = coming.map(({ key }) => prefix + key);

    for (const key of difference(before, keys)) await notifications.unschedule(key);
    for (const { key, at, ...notice } of coming) {
      if (!scope.isClosed()) await notifications.schedule(prefix + key, { ...notice, kind }, at);
    }

    const dueIds = difference(reminders, coming).map(({ id }) => id);
    for (const shown of await notifications.listShown()) {
      if (shown.kind === kind && !dueIds.includes(shown.id)) await notifications.dismiss(shown);
    }
  }

  return {
    set(kind, reminders) {
      inTurn(() => replace(kind, reminders)).catch(log.failureOf('setting reminders'));
    },
  };
}
