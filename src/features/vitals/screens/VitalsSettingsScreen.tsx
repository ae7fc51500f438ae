import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@shared/components/Button';
import { useDialogs } from '@shared/components/Dialogs';
import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useToast } from '@shared/components/Toast';
import type { ScreenProps } from '@shared/navigation/routes';
import { colors } from '@shared/theme/tokens';

import { PhoneChoices } from '../components/PhoneChoices';
import { useCycleTracking } from '../hooks/useCycleTracking';
import { useHealthEngine } from '../hooks/useHealth';

export function VitalsSettingsScreen({ navigation }: ScreenProps<'VitalsSettings'>): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const engine = useHealthEngine();
  const tracking = useCycleTracking();

  const deletion = useMutation({
    mutationFn: () => engine.deleteEverything(),
    onSuccess: () => toast.show(t('vitals.settings.deleted')),
    onError: toast.showError,
  });

  function askToDelete(): void {
    dialogs.confirm({
      title: t('vitals.settings.deleteAllTitle'),
      message: t('vitals.settings.deleteAllMessage'),
      confirmLabel: t('vitals.settings.deleteAllConfirm'),
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Screen>
      <Header title={t('vitals.settings.title')} />

      <ScrollBody>
        <RowGroup>
          <SwitchRow
            title={t('vitals.settings.tracking')}
            hint={t('vitals.settings.trackingHint')}
            isOn={tracking.isOn}
            onChange={tracking.toggle}
          />
          {tracking.isOn && (
            <Button
              variant="secondary"
              className="mx-4 mb-3"
              label={t('vitals.settings.openCycle')}
              onPress={() => navigation.navigate('Cycle')}
            />
          )}
        </RowGroup>

        <PhoneChoices />

        <RowGroup>
          <ListRow
            title={t('vitals.settings.deleteAll')}
            titleColor="danger"
            titleLines={2}
            leading={<Icon name="delete-forever" color="danger" />}
            trailing={deletion.isPending && <ActivityIndicator color={colors.danger} />}
            disabled={deletion.isPending}
            onPress={askToDelete}
          />
        </RowGroup>

        <Note>{t('vitals.settings.privacy')}</Note>
      </ScrollBody>
    </Screen>
  );
}
