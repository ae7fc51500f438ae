import type { ReactNode } from 'react';

import type { IconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';

import { keyOf, type PickedPlace } from '../pickedPlace';

interface Props {
  places: PickedPlace[];
  icon: IconName;
  onPick: (place: PickedPlace) => void;
}

export function PlaceRows({ places, icon, onPick }: Props): ReactNode {
  return (
    <RowGroup>
      {places.map(place => (
        <ListRow
          titleLines={2}
          key={keyOf(place)}
          title={place.name}
          subtitle={place.region}
          leading={<IconBadge icon={icon} color="secondary" />}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}
