import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { ErrorState } from '@shared/components/ErrorState';
import { Footer } from '@shared/components/Footer';
import { Screen } from '@shared/components/Screen';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useAccount } from '@shared/session/useSession';

/** A keystore can lose its key for good. Signing in again keeps what the same member had saved. */
export function AccountFailedScreen({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const account = useAccount();
  const { secureStore } = useDevice();

  return (
    <Screen>
      <ErrorState error={error} onRetry={() => void account.restore()} />
      <Footer>
        <Button
          variant="quiet"
          label={t('auth.signInAgain')}
          onPress={() => void secureStore.clear().then(account.restore, toast.showError)}
        />
      </Footer>
    </Screen>
  );
}
