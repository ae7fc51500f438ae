import type { ReactNode } from 'react';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';

import { keyOf, type PickedPlace } from '../pickedPlace';

interface Props {
  places: PickedPlace[];
  onPick: (place: PickedPlace) => void;
}

export function RecentPlaces({ places, onPick }: Props): ReactNode {
  return (
    <RowGroup>
      {places.map(place => (
        <ListRow
          titleLines={2}
          key={keyOf(place)}
          title={place.name}
          subtitle={place.region}
          leading={<IconBadge icon="history" color="secondary" />}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}
