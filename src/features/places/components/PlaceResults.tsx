import type { Point } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';

import { usePlaceSearch } from '../hooks/usePlaces';
import type { PickedPlace } from '../pickedPlace';
import { PlaceRows } from './PlaceRows';

interface Props {
  text: string;
  near?: Point;
  onPick: (place: PickedPlace) => void;
}

export function PlaceResults({ text, near, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const query = usePlaceSearch(text, near);

  return (
    <QueryView query={query} skeleton="rows">
      {places =>
        places.length === 0 ? (
          <EmptyState
            icon="search-off"
            title={t('places.noMatch')}
            hint={t('places.noMatchHint')}
          />
        ) : (
          <>
            <PlaceRows places={places} icon="place" onPick={onPick} />
            <Note>{t('places.credit')}</Note>
          </>
        )
      }
    </QueryView>
  );
}
