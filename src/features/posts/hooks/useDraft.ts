import { zodResolver } from '@hookform/resolvers/zod';
import { postTextSchema, type PostKind, type PostText } from '@tapri/contract';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { LocalFile } from '@shared/device/media';

import { usePublish, type Publishing } from './usePublish';

export interface Draft extends Omit<Publishing, 'publish'> {
  kind: PostKind;
  control: Control<PostText>;
  files: LocalFile[];
  setFiles: (files: LocalFile[]) => void;
  isStarted: boolean;
  post: () => void;
}

/** A Moment or a clip in the making. */
export function useDraft(kind: PostKind, initialFiles: LocalFile[] = []): Draft {
  const [files, setFiles] = useState(initialFiles);
  const form = useForm({ resolver: zodResolver(postTextSchema), defaultValues: { text: '' } });

  const isStarted = form.formState.isDirty || files.length > 0;
  const { publish, ...publishing } = usePublish(isStarted);

  const post = form.handleSubmit(({ text }) => {
    if (!text && files.length === 0) form.setError('text', { message: 'empty_post' });
    else publish({ kind, text }, files);
  });

  return {
    ...publishing,
    kind,
    control: form.control,
    files,
    setFiles,
    isStarted,
    post: () => void post(),
  };
}
