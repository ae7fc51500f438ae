import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { postTextSchema, type NewPost, type PostKind, type PostText } from '@tapri/contract';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as newId } from 'uuid';

import type { LocalFile } from '@shared/device/media';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import type { Api } from '@shared/services/api';
import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { FEEDS_KEY } from '../store/postCache';
import { useUploads } from './useUploads';

export interface Draft {
  kind: PostKind;
  control: Control<PostText>;
  files: LocalFile[];
  setFiles: (files: LocalFile[]) => void;
  unfitFile: LocalFile | null;
  isStarted: boolean;
  isPosting: boolean;
  progress: number;
  error: Error | null;
  post: () => void;
}

/** A post in the making. A failure leaves it as it was, and success closes its screen. */
export function useDraft(kind: PostKind, initialFiles: LocalFile[] = []): Draft {
  const { api, queryClient } = useSession();
  const [draftId] = useState(() => newId());
  const [files, setFiles] = useState(initialFiles);
  const form = useForm({ resolver: zodResolver(postTextSchema), defaultValues: { text: '' } });
  const uploads = useUploads(kind, draftId);

  const posting = useMutation({
    async mutationFn({ text }: PostText) {
      const media_ids = await uploads.send(files);

      await publish(api, { kind, text, media_ids, client_id: draftId });
    },
    onSuccess: () => void queryClient.resetQueries({ queryKey: [...FEEDS_KEY, kind] }),
  });

  const isStarted = form.formState.isDirty || files.length > 0;
  useLeaveWhenSaved({ isStarted, isSaved: posting.isSuccess });

  return {
    kind,
    control: form.control,
    files,
    setFiles(chosen) {
      setFiles(chosen);
      posting.reset();
    },
    unfitFile: uploads.unfitFile,
    isStarted,
    isPosting: posting.isPending,
    progress: uploads.progress,
    error: posting.error,
    post: () => void form.handleSubmit(fields => posting.mutate(fields))(),
  };
}

/** A try whose answer was lost may have made the post. If the draft has changed, it is replaced. */
async function publish(api: Api, draft: NewPost): Promise<void> {
  const post = await postService.create(api, draft);
  const fileIds = post.media.map(file => file.id);
  if ((post.text ?? '') === draft.text && isEqual(fileIds, draft.media_ids)) return;

  await postService.delete(api, post.id);
  await postService.create(api, draft);
}
