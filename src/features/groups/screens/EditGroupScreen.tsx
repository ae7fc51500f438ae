import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatScreenFrame, type Chat } from '@features/messages';
import { AvatarPicker } from '@features/profile';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { useGroupEdit } from '../hooks/useGroupEdit';

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactNode {
  return (
    <ChatScreenFrame chatId={route.params.conversationId}>
      {group => <GroupForm group={group} />}
    </ChatScreenFrame>
  );
}

function GroupForm({ group }: { group: Chat }): ReactNode {
  const { t } = useTranslation();
  const { control, photo, setPhoto, save, isBusy } = useGroupEdit(group);

  return (
    <>
      <Header title={t('groups.edit')} />

      <ScrollBody>
        <AvatarPicker title={t('groups.photo')} photo={photo} onChange={setPhoto} />
        <FormField control={control} name="title" label={t('groups.name')} />
        <FormField
          control={control}
          name="description"
          label={t('groups.description')}
          hint={t('groups.descriptionHint')}
          multiline
        />
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('messages.save')}
          isBusy={isBusy}
          onPress={() => void save()}
        />
      </Footer>
    </>
  );
}
