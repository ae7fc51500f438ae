import type { MessageMark, Receipt } from '@tapri/contract';

import type { Context } from '../../context';
import { prepareHotPath } from '../../db/hotPath';
import type { EventHandlers } from '../../socket/events';

interface Mark extends MessageMark {
  profile_id: string;
  is_read: boolean;
}

/** Has no receipt when the mark was that far already. */
interface Moved {
  receipt?: Receipt;
  recipients: string[];
}

export function receiptsEvents({
  database,
  realtime,
}: Context): EventHandlers<'delivered' | 'read'> {
  const moveMark = prepareHotPath<Mark, Moved>(
    database,
    'move_mark',
    mark => mark.conversation_id + mark.profile_id,
  );

  async function report(mark: Mark): Promise<Record<string, never>> {
    const { receipt, recipients } = await moveMark(mark);

    if (receipt) realtime.emit(recipients, 'receipt', receipt);
    return {};
  }

  return {
    delivered: (target, sender) => report({ profile_id: sender.id, is_read: false, ...target }),
    read: (target, sender) => report({ profile_id: sender.id, is_read: true, ...target }),
  };
}
