import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { postTextSchema, type Post, type PostText } from '@tapri/contract';
import { useForm, type Control } from 'react-hook-form';

import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { changePost } from '../store/postCache';

interface EditPost {
  control: Control<PostText>;
  isChanged: boolean;
  isSaving: boolean;
  save: () => void;
}

export function useEditPost({ id, text }: Post): EditPost {
  const { api, queryClient } = useSession();
  const form = useForm({
    resolver: zodResolver(postTextSchema),
    defaultValues: { text: text ?? '' },
  });

  const saving = useMutation({
    mutationFn: (changes: PostText) => postService.edit(api, id, changes),
    onSuccess: edited => changePost(queryClient, id, () => edited),
    onError: useSubmitFailure(form),
  });

  const isChanged = form.formState.isDirty;
  useLeaveWhenSaved({ isStarted: isChanged, isSaved: saving.isSuccess });

  return {
    control: form.control,
    isChanged,
    isSaving: saving.isPending,
    save: () => void form.handleSubmit(changes => saving.mutate(changes))(),
  };
}
