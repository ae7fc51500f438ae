import { zodResolver } from '@hookform/resolvers/zod';
import { postTextSchema, type PostKind, type PostText } from '@tapri/contract';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { LocalFile } from '@shared/device/media';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { useQueueFiles } from '@shared/outbox/useQueueFiles';
import { useSession } from '@shared/session/useSession';

import { POST } from '../store/kinds';

export interface Draft {
  kind: PostKind;
  control: Control<PostText>;
  files: LocalFile[];
  setFiles: (files: LocalFile[]) => void;
  isStarted: boolean;
  isPosting: boolean;
  post: () => void;
}

/** A post in the making. Posting hands it to the outbox, and closes its screen. */
export function useDraft(kind: PostKind, initialFiles: LocalFile[] = []): Draft {
  const { outbox } = useSession();
  const [files, setFiles] = useState(initialFiles);
  const { queue, phase } = useQueueFiles();
  const form = useForm({ resolver: zodResolver(postTextSchema), defaultValues: { text: '' } });

  const isStarted = form.formState.isDirty || files.length > 0;
  useLeaveWhenSaved({ isStarted, isSaved: phase === 'queued' });

  const post = form.handleSubmit(({ text }) => {
    if (!text && files.length === 0) form.setError('text', { message: 'empty_post' });
    else queue(files, kept => outbox.add(POST, { kind, text }, kept));
  });

  return {
    kind,
    control: form.control,
    files,
    setFiles,
    isStarted,
    isPosting: phase !== 'idle',
    post: () => void post(),
  };
}
