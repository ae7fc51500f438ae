import type { Evidence } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@shared/components/Note';
import { Text } from '@shared/components/Text';

import { useReasonText } from '../hooks/useReasonText';
import { EvidenceFile } from './EvidenceFile';
import { Quote } from './Quote';

export function EvidenceView({
  evidence,
  authorName,
}: {
  evidence: Evidence;
  authorName: string;
}): ReactNode {
  const { t } = useTranslation();
  const reasonText = useReasonText();
  const { context, texts, files, reasons } = evidence;

  return (
    <>
      {context.length > 0 && (
        <View className="gap-1">
          <Text variant="badge" color="secondary">
            {t('moderation.context.title')}
          </Text>
          {context.map(({ by_author, text }, index) => (
            <Text key={index} selectable variant="detail" color="secondary">
              <Text variant="label">
                {by_author ? authorName : t('moderation.context.other')}:{' '}
              </Text>
              {text}
            </Text>
          ))}
        </View>
      )}
      {texts.map(text => (
        <Quote key={text} text={text} />
      ))}
      {texts.length + files.length === 0 && <Note>{t('moderation.blank')}</Note>}
      {files.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {files.map((file, index) => (
            <EvidenceFile key={index} file={file} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {reasons.map(({ reason, count }) => (
          <View key={reason} className="max-w-full rounded-xl bg-danger/15 px-3 py-1">
            <Text variant="badge" color="danger">
              {reasonText(reason)} · {count}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
