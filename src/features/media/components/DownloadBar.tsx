import type { Attachment } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@shared/components/ProgressBar';

import { useDownloadedShare } from '../hooks/useDownload';

export function DownloadBar({ file }: { file: Attachment }): ReactNode {
  const { t } = useTranslation();

  return <ProgressBar share={useDownloadedShare(file)} label={t('media.downloading')} />;
}
