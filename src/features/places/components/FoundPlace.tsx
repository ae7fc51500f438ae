import type { Place, Point } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { useDevice } from '@shared/device/useDevice';

import { toPickedPlace, type PickedPlace } from '../pickedPlace';

interface Props {
  place: Place;
  onPick: (place: PickedPlace) => void;
  onOpenMap: (start: Point) => void;
}

export function FoundPlace({ place, onPick, onOpenMap }: Props): ReactNode {
  const { t } = useTranslation();
  const hasMap = useDevice().PinMap !== null;
  const picked = toPickedPlace(place);
  const { name, region, lat, lng } = picked;

  return (
    <>
      <ListRow
        titleLines={2}
        title={name}
        subtitle={place.is_inexact ? t('places.inexact', { region }) : region}
        leading={
          <IconBadge icon={place.is_inexact ? 'not-listed-location' : 'place'} color="secondary" />
        }
        onPress={() => onPick(picked)}
      />
      {place.is_inexact && hasMap && (
        <View className="items-start pb-3 pl-[68px] pr-4">
          <Button
            variant="secondary"
            size="small"
            icon="map"
            label={t('places.dropPin')}
            onPress={() => onOpenMap({ lat, lng })}
          />
        </View>
      )}
    </>
  );
}
