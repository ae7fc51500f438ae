import { zodResolver } from '@hookform/resolvers/zod';
import { groupWordsSchema } from '@tapri/contract';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type * as z from 'zod';

import type { Chat } from '@features/messages';
import type { LocalFile } from '@shared/device/media';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useQueueFiles } from '@shared/outbox/useQueueFiles';
import { useSession } from '@shared/session/useSession';

import { CHANGE_GROUP } from '../store/kinds';

type Words = z.infer<typeof groupWordsSchema>;

interface GroupDetails extends Words {
  photo: LocalFile | string | null;
}

/** With the member's unsent changes applied. */
export function useGroupDetails(group: Chat): GroupDetails {
  const waiting = useWaiting(entries =>
    entriesOf(CHANGE_GROUP, entries).filter(({ payload }) => payload.chatId === group.id),
  );

  return waiting.reduce<GroupDetails>(
    (details, { payload: { changes }, files }) => ({
      title: changes.title ?? details.title,
      description: changes.description ?? details.description,
      photo: changes.avatar_id === null ? null : (files[0] ?? details.photo),
    }),
    {
      title: group.title ?? '',
      description: group.description ?? '',
      photo: group.avatar_url ?? null,
    },
  );
}

interface GroupEdit {
  control: Control<Words>;
  photo: GroupDetails['photo'];
  setPhoto: (photo: LocalFile | null) => void;
  save: () => Promise<void>;
  isBusy: boolean;
}

export function useGroupEdit(group: Chat): GroupEdit {
  const { outbox } = useSession();
  const { photo, ...words } = useGroupDetails(group);
  const [newPhoto, setPhoto] = useState<LocalFile | null>();
  const { queue, phase } = useQueueFiles();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupWordsSchema),
    defaultValues: words,
  });
  const { isDirty, dirtyFields } = formState;

  useLeaveWhenSaved({ isStarted: isDirty || newPhoto !== undefined, isSaved: phase === 'queued' });

  // The words go apart from the photo, so that a refused photo does not take them with it.
  const save = handleSubmit(typed =>
    queue(newPhoto ? [newPhoto] : [], kept => {
      const chatId = group.id;

      if (isDirty)
        outbox.add(CHANGE_GROUP, {
          chatId,
          changes: pickBy(typed, (_, name) => name in dirtyFields),
        });
      if (newPhoto) outbox.add(CHANGE_GROUP, { chatId, changes: {} }, kept);
      if (newPhoto === null) outbox.add(CHANGE_GROUP, { chatId, changes: { avatar_id: null } });
    }),
  );

  return {
    control,
    photo: newPhoto === undefined ? photo : newPhoto,
    setPhoto,
    save,
    isBusy: phase !== 'idle',
  };
}
