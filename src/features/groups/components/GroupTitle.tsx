import { zodResolver } from '@hookform/resolvers/zod';
import { groupTitleSchema } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChatFace, type Chat } from '@features/messages';
import { Avatar } from '@shared/components/Avatar';
import { Button } from '@shared/components/Button';
import { FormField } from '@shared/components/FormField';
import { Text } from '@shared/components/Text';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';

import { useGroupChange } from '../hooks/useGroupChange';
import { groupService } from '../services/groupService';

export function GroupTitle({ group, canRename }: { group: Chat; canRename: boolean }): ReactNode {
  const { t } = useTranslation();
  const { avatar } = useChatFace(group);
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) return <RenameForm group={group} onDone={() => setIsRenaming(false)} />;

  return (
    <View className="items-center gap-3">
      <Avatar of={avatar} size="large" />
      <Text role="heading" variant="display" className="text-center">
        {group.title}
      </Text>
      {canRename && (
        <Button
          size="small"
          variant="secondary"
          icon="edit"
          label={t('groups.rename')}
          onPress={() => setIsRenaming(true)}
        />
      )}
    </View>
  );
}

function RenameForm({ group, onDone }: { group: Chat; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const change = useGroupChange();
  const form = useForm({
    resolver: zodResolver(groupTitleSchema),
    defaultValues: { title: group.title ?? '' },
  });

  useDiscardGuard(form.formState.isDirty);

  const save = form.handleSubmit(({ title }) =>
    change.mutate(api => groupService.rename(api, group.id, title), { onSuccess: onDone }),
  );

  return (
    <View className="gap-3">
      <FormField autoFocus control={form.control} name="title" label={t('groups.name')} />
      <View className="flex-row justify-end gap-2">
        <Button variant="secondary" label={t('common.cancel')} onPress={onDone} />
        <Button label={t('messages.save')} isBusy={change.isPending} onPress={() => void save()} />
      </View>
    </View>
  );
}
