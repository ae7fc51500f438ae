import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Switch, View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { useDialogs } from '@shared/components/Dialogs';
import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import type { ScreenProps } from '@shared/navigation/routes';
import { colors } from '@shared/theme/tokens';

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
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <Text variant="strong" className="flex-1">
              {t('vitals.settings.tracking')}
            </Text>
            <Switch
              aria-label={t('vitals.settings.tracking')}
              value={tracking.isOn}
              onValueChange={tracking.toggle}
              trackColor={{ false: colors.highest, true: colors.success }}
              thumbColor={colors.text}
            />
          </View>
          <Text variant="detail" color="secondary">
            {t('vitals.settings.trackingHint')}
          </Text>
          {tracking.isOn && (
            <Button
              variant="secondary"
              label={t('vitals.settings.openCycle')}
              onPress={() => navigation.navigate('Cycle')}
            />
          )}
        </Card>

        <RowGroup>
          <ListRow
            title={t('vitals.settings.deleteAll')}
            titleColor="danger"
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
