import { WHAT_DELETION_DOES } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverallStanding } from '@features/bills';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { Facts } from '../components/Facts';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { isDeleting, askToDelete } = useAccountDeletion();
  const standing = useOverallStanding();

  return (
    <Screen>
      <Header title={t('settings.deletion.title')} />

      <ScrollBody>
        {standing !== '' && <Note>{t('settings.deletion.unsettled', { standing })}</Note>}
        <Facts groups={WHAT_DELETION_DOES} />
        <Button
          variant="quiet"
          label={t('settings.deletion.downloadFirst')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      </ScrollBody>

      <Footer>
        <Button
          variant="danger"
          size="large"
          label={t('settings.deletion.start')}
          isBusy={isDeleting}
          onPress={askToDelete}
        />
      </Footer>
    </Screen>
  );
}
