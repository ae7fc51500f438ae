import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import type { TodayRow } from '@shared/today/todayRow';

const MOST_ROWS = 4;

interface Props {
  /** The most pressing first. A feature with nothing to say gives null. */
  rows: (TodayRow | null)[];
}

export function TodayList({ rows }: Props): ReactNode {
  const { t } = useTranslation();
  const shown = compact(rows).slice(0, MOST_ROWS);
  if (shown.length === 0) return null;

  return (
    <Section title={t('home.today')}>
      <RowGroup>
        {shown.map(({ id, button, ...row }) => (
          <ListRow key={id} {...row} titleLines={2} actions={button} />
        ))}
      </RowGroup>
    </Section>
  );
}
