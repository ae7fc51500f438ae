import { isContent, type Case } from '@tapri/contract';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { useDialogs } from '@shared/components/Dialogs';
import { Note } from '@shared/components/Note';
import { useToast } from '@shared/components/Toast';
import { useAppNavigation } from '@shared/navigation/routes';

import { useSettleCase } from '../hooks/useQueue';
import { EvidenceCard } from './EvidenceCard';

export function CaseCard({ item }: { item: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const settling = useSettleCase(item.id);

  const facts = compact([
    item.is_urgent && t('moderation.urgent'),
    t(`moderation.targets.${item.target_type}`),
    t('moderation.reportCount', { count: item.reporter_count }),
    formatDistanceToNow(item.created_at, { addSuffix: true }),
  ]);
  const record = item.record
    .map(({ kind, count }) => t(`moderation.record.${kind}`, { count }))
    .join(', ');

  function askTo(verdict: 'hide' | 'dismiss'): void {
    dialogs.confirm({
      title: t(`moderation.${verdict}Title`),
      message: t(`moderation.${verdict}Message`),
      confirmLabel: t(`moderation.${verdict}`),
      variant: verdict === 'hide' ? 'danger' : 'primary',
      onConfirm: () => void settling.mutateAsync({ verdict }).catch(toast.showError),
    });
  }

  return (
    <EvidenceCard item={item} facts={facts} color={item.is_urgent ? 'danger' : 'accent'}>
      {item.target_type === 'group' && <Note>{t('moderation.groupAdmin')}</Note>}
      <Note>{record ? t('moderation.record.some', { record }) : t('moderation.record.none')}</Note>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('moderation.dismiss')}
          disabled={settling.isPending}
          onPress={() => askTo('dismiss')}
          className="flex-1"
        />
        {isContent(item.target_type) && (
          <Button
            variant="danger"
            label={t('moderation.hide')}
            disabled={settling.isPending}
            onPress={() => askTo('hide')}
            className="flex-1"
          />
        )}
      </View>
      <Button
        variant="secondary"
        icon="gavel"
        label={t('moderation.sanction.title')}
        disabled={settling.isPending}
        onPress={() => navigation.navigate('Sanction', { item })}
      />
    </EvidenceCard>
  );
}
