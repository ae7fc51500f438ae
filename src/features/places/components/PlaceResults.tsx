import type { Point } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { RowGroup } from '@shared/components/RowGroup';

import { usePlaceSearch } from '../hooks/usePlaces';
import { keyOf, type PickedPlace } from '../pickedPlace';
import { FoundPlace } from './FoundPlace';

interface Props {
  text: string;
  near?: Point;
  onPick: (place: PickedPlace) => void;
  onOpenMap: (start: Point) => void;
}

export function PlaceResults({ text, near, onPick, onOpenMap }: Props): ReactNode {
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
            <RowGroup>
              {places.map(place => (
                <FoundPlace
                  key={keyOf(place)}
                  place={place}
                  onPick={onPick}
                  onOpenMap={onOpenMap}
                />
              ))}
            </RowGroup>
            <Note>
              {t(places.some(place => place.is_from_osm) ? 'places.osmCredit' : 'places.credit')}
            </Note>
          </>
        )
      }
    </QueryView>
  );
}
