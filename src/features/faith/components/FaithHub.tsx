import type { Tradition } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { useToday } from '@shared/hooks/useToday';
import { fromDay } from '@shared/utils/days';

import { upcoming, verseFor } from '../calendar';
import { useFaith } from '../hooks/useFaith';
import { DevotionalList } from './DevotionalList';
import { FestivalList } from './FestivalList';
import { VerseCard } from './VerseCard';

export function FaithHub({ traditions }: { traditions: Tradition[] }): ReactNode {
  const { t } = useTranslation();
  const query = useFaith();
  const today = fromDay(useToday());
  const verse = verseFor(today, query.data?.verses ?? [], traditions);

  return (
    <QueryView query={query} skeleton="cards">
      {({ festivals, devotionals }) => (
        <>
          {verse && <VerseCard verse={verse} />}
          <FestivalList festivals={upcoming(today, festivals, traditions)} today={today} />
          <DevotionalList
            key={traditions.join()}
            devotionals={devotionals.filter(
              ({ tradition }) => !tradition || traditions.includes(tradition),
            )}
          />
          {verse && !verse.credit && <Note>{t('faith.credit')}</Note>}
        </>
      )}
    </QueryView>
  );
}
