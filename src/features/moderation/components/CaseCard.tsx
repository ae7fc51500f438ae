import type { Case } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonRow } from '@features/friends';
import { Button } from '@shared/components/Button';
import { useDialogs } from '@shared/components/Dialogs';
import { Note } from '@shared/components/Note';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';

import { useReasons } from '../hooks/useReasons';
import { useSettleCase } from '../hooks/useReports';
import { EvidenceFile } from './EvidenceFile';

export function CaseCard({ item }: { item: Case }): ReactNode {
  const { t } = useTranslation();
  const reasons = useReasons();
  const dates = useDates();
  const dialogs = useDialogs();
  const settle = useSettleCase();

  const facts = [
    t(`moderation.targets.${item.target_type}`),
    t('moderation.reportCount', { count: item.reporter_count }),
    dates.timeOrDay(item.created_at),
  ];

  function askToHide(): void {
    dialogs.confirm({
      title: t('moderation.hideTitle'),
      message: t('moderation.hideMessage'),
      confirmLabel: t('moderation.hide'),
      onConfirm: () => settle({ caseId: item.id, verdict: 'hide' }),
    });
  }

  return (
    <View className="mx-4 mb-3 rounded-card bg-surface py-4">
      <Text variant="overline" color="accent" className="px-4">
        {facts.join(' · ')}
      </Text>
      <PersonRow profile={item.author} />

      <View className="gap-3 px-4">
        {item.texts.map(text => (
          <View key={text} className="rounded-xl bg-raised p-3">
            <Text selectable>{text}</Text>
          </View>
        ))}
        {item.texts.length + item.files.length === 0 && <Note>{t('moderation.blank')}</Note>}
        {item.files.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {item.files.map((file, index) => (
              <EvidenceFile key={index} file={file} />
            ))}
          </View>
        )}
        <View className="flex-row flex-wrap gap-2">
          {item.reasons.map(({ reason, count }) => (
            <View key={reason} className="max-w-full rounded-xl bg-danger/15 px-3 py-1">
              <Text variant="badge" color="danger">
                {reasons.get(reason) ?? reason} · {count}
              </Text>
            </View>
          ))}
        </View>
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label={t('moderation.dismiss')}
            onPress={() => settle({ caseId: item.id, verdict: 'dismiss' })}
            className="flex-1"
          />
          <Button
            variant="danger"
            label={t('moderation.hide')}
            onPress={askToHide}
            className="flex-1"
          />
        </View>
      </View>
    </View>
  );
}
