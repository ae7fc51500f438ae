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
  /** They take the places that `rows` leaves. */
  firstSteps: (TodayRow | null)[];
}

export function TodayList({ rows, firstSteps }: Props): ReactNode {
  const { t } = useTranslation();
  const today = compact(rows).slice(0, MOST_ROWS);

  return (
    <>
      <Rows title={t('home.today')} rows={today} />
      <Rows
        title={t('home.firstSteps')}
        rows={compact(firstSteps).slice(0, MOST_ROWS - today.length)}
      />
    </>
  );
}

function Rows({ title, rows }: { title: string; rows: TodayRow[] }): ReactNode {
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({ id, button, ...row }) => (
          <ListRow key={id} {...row} titleLines={2} actions={button} />
        ))}
      </RowGroup>
    </Section>
  );
}
