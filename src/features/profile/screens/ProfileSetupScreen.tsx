import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { TabHeader } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useAccount } from '@shared/session/useSession';

import { AvatarPicker } from '../components/AvatarPicker';
import { BirthDateField } from '../components/BirthDateField';
import { ProfileFields } from '../components/ProfileFields';
import { TermsNotice } from '../components/TermsNotice';
import { useProfileSetup } from '../hooks/useProfileSetup';

export function ProfileSetupScreen({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { form, photo, setPhoto, submit } = useProfileSetup(token);

  return (
    <Screen>
      <TabHeader title={t('profile.setupTitle')} />

      <ScrollBody>
        <Text color="secondary">{t('profile.setupHint')}</Text>
        <AvatarPicker photo={photo} onChange={setPhoto} />
        <ProfileFields control={form.control} />
        <BirthDateField control={form.control} />
        <Button
          variant="quiet"
          label={t('profile.startOver')}
          onPress={() => void account.signOut()}
        />
      </ScrollBody>

      <Footer>
        <TermsNotice control={form.control} />
        <Button
          size="large"
          label={t('profile.save')}
          isBusy={form.formState.isSubmitting}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
