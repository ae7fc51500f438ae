import { zodResolver } from '@hookform/resolvers/zod';
import { groupTitleSchema } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as randomUuid, v5 as uuidFrom } from 'uuid';

import { useStartChat } from '@features/chat-list';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { FriendPicker } from '../components/FriendPicker';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { start, isStarting } = useStartChat();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const form = useForm({ resolver: zodResolver(groupTitleSchema), defaultValues: { title: '' } });
  const [formId] = useState(() => randomUuid());

  useDiscardGuard((form.formState.isDirty || pickedIds.length > 0) && !isStarting);

  function offerLinkIfAlone(conversationId: string): void {
    if (pickedIds.length === 0) navigation.navigate('GroupLink', { conversationId });
  }

  const create = form.handleSubmit(({ title }) => {
    // After a lost answer, the same name and friends find the first group. Any change makes
    // another, because the server answers a repeated id with the group as it is.
    const id = uuidFrom(JSON.stringify([title, [...pickedIds].sort()]), formId);

    start({ kind: 'group', id, title, member_ids: pickedIds }, () => offerLinkIfAlone(id));
  });

  return (
    <Screen>
      <Header title={t('groups.new')} />

      <View className="px-4 pb-3">
        <FormField control={form.control} name="title" label={t('groups.name')} />
      </View>
      <FriendPicker pickedIds={pickedIds} memberIds={[memberId]} onChange={setPickedIds} />

      <Footer>
        <Button
          size="large"
          label={t('groups.create', { count: pickedIds.length })}
          isBusy={isStarting}
          onPress={() => void create()}
        />
      </Footer>
    </Screen>
  );
}
