import { WHAT_IS_EXPORTED } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@features/media';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

import { ExportControls } from '../components/ExportControls';
import { Facts } from '../components/Facts';
import { useExportSize } from '../hooks/useDataExport';

export function DownloadDataScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useExportSize();

  return (
    <Screen>
      <Header title={t('settings.export.title')} />

      <QueryView query={query} skeleton="rows">
        {({ file_count, size_bytes }) => (
          <>
            <ScrollBody>
              <Text color="secondary">
                {t('settings.export.intro', { count: file_count, size: formatBytes(size_bytes) })}
              </Text>
              <Facts groups={WHAT_IS_EXPORTED} />
              <Note>{t('settings.export.hint')}</Note>
            </ScrollBody>

            <Footer>
              <ExportControls expectedBytes={size_bytes} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
