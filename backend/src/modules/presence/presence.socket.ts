import type { EventPayload } from '@tapri/contract';

import type { Context } from '../../context';
import { prepareHotPath } from '../../db/hotPath';
import type { EventHandlers } from '../../socket/events';
import { inFrontRoomOf } from '../../socket/realtime';
import { toPresence, type Activity } from './presence.service';

type Typist = EventPayload<'typing'>;

interface Heard {
  recipients: string[];
}

export function presenceEvents({
  database,
  realtime,
}: Context): EventHandlers<'presence.ping' | 'typing'> {
  const markActive = prepareHotPath<{ id: string }, Activity & Heard>(
    database,
    'mark_active',
    ({ id }) => id,
  );
  const findListeners = prepareHotPath<Typist, Heard>(
    database,
    'typing_audience',
    typist => typist.conversation_id,
  );

  return {
    async 'presence.ping'(_input, { id }) {
      const activity = await markActive({ id });

      realtime.emit(activity.recipients.map(inFrontRoomOf), 'presence', toPresence(activity));
      return {};
    },

    async typing({ conversation_id }, sender) {
      const typist = { conversation_id, profile_id: sender.id };
      const { recipients } = await findListeners(typist);

      realtime.emit(recipients.map(inFrontRoomOf), 'typing', typist);
      return {};
    },
  };
}
