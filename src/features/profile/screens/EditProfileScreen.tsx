import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import { AvatarPicker } from '../components/AvatarPicker';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileEdit } from '../hooks/useProfileEdit';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, photo, isSaving, setPhoto, submit } = useProfileEdit();

  return (
    <Screen>
      <Header title={t('profile.edit')} />

      <ScrollBody>
        <AvatarPicker photo={photo} onChange={setPhoto} />
        <ProfileFields control={control} />
        <FormField
          control={control}
          name="bio"
          label={t('profile.page.bio')}
          hint={t('profile.page.bioHint')}
          multiline
        />
        <Note>{t('errors.birth_date_fixed')}</Note>
      </ScrollBody>

      <Footer>
        <Button size="large" label={t('profile.save')} isBusy={isSaving} onPress={submit} />
      </Footer>
    </Screen>
  );
}
