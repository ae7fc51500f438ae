import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { IconBadge } from '@shared/components/IconBadge';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import type { ScreenProps } from '@shared/navigation/routes';

import { Helpline } from '../components/Helpline';
import { ReportForm } from '../components/ReportForm';
import { useFileReport } from '../hooks/useFileReport';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { filed, isWaiting, file } = useFileReport();

  function close(): void {
    const hasLeftGroup = filed?.block && filed.target_type === 'group';

    if (hasLeftGroup) navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <Screen>
      <Header title={t('moderation.report')} onBack={close} />

      {filed ? (
        <>
          <ScrollBody>
            <Card className="flex-row items-center gap-3">
              <IconBadge icon={isWaiting ? 'schedule' : 'check'} color="success" size={52} />
              <View className="flex-1">
                <Text role="alert" variant="title">
                  {t('moderation.thanks')}
                </Text>
                <Text color="secondary">
                  {t(isWaiting ? 'moderation.unsent' : 'moderation.thanksHint')}
                </Text>
              </View>
            </Card>
            <Helpline reason={filed.reason} />
          </ScrollBody>
          <Footer>
            <Button size="large" label={t('common.done')} onPress={close} />
          </Footer>
        </>
      ) : (
        <ReportForm {...route.params} onSend={file} />
      )}
    </Screen>
  );
}
