import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePublicProfile } from '@features/friends';
import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { IconBadge } from '@shared/components/IconBadge';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import type { ScreenProps } from '@shared/navigation/routes';

import { BlockOffer } from '../components/BlockOffer';
import { ReasonForm } from '../components/ReasonForm';
import { useFileReport } from '../hooks/useReports';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { target, authorId } = route.params;
  const report = useFileReport(target);
  const { data: author } = usePublicProfile(authorId);

  return (
    <Screen>
      <Header title={t('moderation.report')} />

      {report.isSuccess ? (
        <>
          <ScrollBody>
            <Card className="flex-row items-center gap-3">
              <IconBadge icon="check" color="success" size={52} />
              <View className="flex-1">
                <Text role="alert" variant="title">
                  {t('moderation.thanks')}
                </Text>
                <Text color="secondary">{t('moderation.thanksHint')}</Text>
              </View>
            </Card>
            {author && <BlockOffer profile={author} />}
          </ScrollBody>
          <Footer>
            <Button size="large" label={t('common.done')} onPress={() => navigation.goBack()} />
          </Footer>
        </>
      ) : (
        <ReasonForm
          question={t(`moderation.question.${target.target_type}`)}
          isSending={report.isPending}
          onSend={report.mutate}
        />
      )}
    </Screen>
  );
}
