import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';

const SOURCES = [
  { gives: 'weather', name: 'Open-Meteo.com', url: 'https://open-meteo.com' },
  { gives: 'towns', name: 'GeoNames', url: 'https://www.geonames.org' },
  { gives: 'airports', name: 'OurAirports', url: 'https://ourairports.com' },
  { gives: 'festivals', name: 'vacanza/holidays', url: 'https://github.com/vacanza/holidays' },
  { gives: 'typeface', name: 'Inter', url: 'https://github.com/rsms/inter' },
  { gives: 'typeface', name: 'Manrope', url: 'https://github.com/sharanda/manrope' },
  {
    gives: 'icons',
    name: 'Material Icons',
    url: 'https://github.com/google/material-design-icons',
  },
  { gives: 'stickers', name: 'Fluent Emoji', url: 'https://github.com/microsoft/fluentui-emoji' },
] as const;

export function Credits(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();

  return (
    <Section title={t('settings.about.credits')}>
      <RowGroup>
        {SOURCES.map(({ gives, name, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={t(`settings.about.sources.${gives}`)}
            trailing={<Icon name="open-in-new" size={20} color="secondary" />}
            onPress={() => void links.open(url).catch(toast.showError)}
          />
        ))}
      </RowGroup>
      <Note>{t('settings.about.modelWritten')}</Note>
    </Section>
  );
}
