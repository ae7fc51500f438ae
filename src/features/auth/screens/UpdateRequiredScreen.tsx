import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Footer } from '@shared/components/Footer';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useAccount } from '@shared/session/useSession';

export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  const { info, links } = useDevice();
  const account = useAccount();
  const toast = useToast();

  function openStore(): void {
    links.open(info.storeUrl ?? account.api().getUri()).catch(toast.showError);
  }

  return (
    <Screen>
      <ScrollBody>
        <View className="grow justify-center">
          <EmptyState
            icon="system-update"
            title={t('auth.update.title')}
            hint={t('auth.update.hint')}
          />
        </View>
      </ScrollBody>
      <Footer>
        <Button size="large" label={t('auth.update.open')} onPress={openStore} />
        <Button variant="quiet" label={t('common.retry')} onPress={() => void account.restore()} />
      </Footer>
    </Screen>
  );
}
