import { zodResolver } from '@hookform/resolvers/zod';
import { groupTitleSchema } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as randomUuid } from 'uuid';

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
  // Every try names the same group, so one after a lost answer amends it and makes no other.
  const [id] = useState(() => randomUuid());

  useDiscardGuard((form.formState.isDirty || pickedIds.length > 0) && !isStarting);

  function offerLinkIfAlone(): void {
    if (pickedIds.length === 0) navigation.navigate('GroupLink', { conversationId: id });
  }

  const create = form.handleSubmit(({ title }) => {
    start({ kind: 'group', id, title, member_ids: pickedIds }, offerLinkIfAlone);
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
