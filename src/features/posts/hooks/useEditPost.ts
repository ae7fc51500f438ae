import { zodResolver } from '@hookform/resolvers/zod';
import { postTextSchema, type PostText } from '@tapri/contract';
import { useForm, type Control } from 'react-hook-form';

import { useEditorExit } from '@shared/hooks/useDiscardGuard';

export interface PostWords {
  text: string;
  hasFiles: boolean;
  onSave: (text: string) => void;
}

interface EditPost {
  control: Control<PostText>;
  isChanged: boolean;
  save: () => void;
}

export function useEditPost({ text: before, hasFiles, onSave }: PostWords): EditPost {
  const form = useForm({ resolver: zodResolver(postTextSchema), defaultValues: { text: before } });
  const isChanged = form.formState.isDirty;
  const close = useEditorExit(isChanged);

  const save = form.handleSubmit(({ text }) => {
    if (!text && !hasFiles) return form.setError('text', { message: 'empty_post' });

    onSave(text);
    close();
  });

  return { control: form.control, isChanged, save: () => void save() };
}
