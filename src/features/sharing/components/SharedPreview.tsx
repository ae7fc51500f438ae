import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import type { LocalFile } from '@shared/device/media';

/** What another app has shared, so that the member sees it before choosing who gets it. */
export function SharedPreview({
  body = '',
  files,
}: {
  body?: string;
  files: LocalFile[];
}): ReactNode {
  const { t } = useTranslation();
  const names = files.map(file => file.name).join(', ');

  return (
    <RowGroup>
      <ListRow
        title={body || t('sharing.files', { count: files.length })}
        titleLines={2}
        subtitle={names || undefined}
        leading={<IconBadge icon={names ? 'attach-file' : 'notes'} />}
      />
    </RowGroup>
  );
}
