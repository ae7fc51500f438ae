import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@features/media';
import { Button } from '@shared/components/Button';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Text } from '@shared/components/Text';

import { useDataExport } from '../hooks/useDataExport';

// The size leaves out the JSON, so the bar stops short until the download has ended.
const NEARLY_DONE = 0.99;

export function ExportControls({ expectedBytes }: { expectedBytes: number }): ReactNode {
  const { t } = useTranslation();
  const { isDownloading, receivedBytes, start, cancel, shareAgain } = useDataExport();

  if (shareAgain) {
    return (
      <Button size="large" icon="share" label={t('settings.export.share')} onPress={shareAgain} />
    );
  }

  if (!isDownloading) {
    return (
      <Button size="large" icon="download" label={t('settings.export.start')} onPress={start} />
    );
  }

  return (
    <>
      <Text variant="label" className="text-center">
        {t('settings.export.received', { size: formatBytes(receivedBytes) })}
      </Text>
      <ProgressBar
        label={t('settings.export.downloading')}
        share={Math.min(receivedBytes / Math.max(expectedBytes, 1), NEARLY_DONE)}
      />
      <Button size="large" variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </>
  );
}
