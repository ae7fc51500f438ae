import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlacePicker, type PickedPlace } from '@features/places';
import { FormField } from '@shared/components/FormField';
import { IconButton } from '@shared/components/IconButton';
import { formatPoint, toSharedPoint } from '@shared/utils/points';

import type { PlanControl } from '../hooks/usePlanForm';

/** Any name will do. One that is picked also has a point, which the hint spells out. */
export function PlaceField({ control }: { control: PlanControl }): ReactNode {
  const { t } = useTranslation();
  const { onChange: setName } = useController({ control, name: 'placeName' }).field;
  const { value: point, onChange: setPoint } = useController({ control, name: 'point' }).field;
  const [isPicking, setIsPicking] = useState(false);

  function pick(place: PickedPlace): void {
    setName(place.name);
    setPoint(toSharedPoint(place));
  }

  const button = point ? (
    <IconButton
      icon="location-off"
      label={t('cards.plan.removePoint')}
      onPress={() => setPoint(null)}
    />
  ) : (
    <IconButton
      icon="add-location-alt"
      label={t('cards.plan.findPlace')}
      onPress={() => setIsPicking(true)}
    />
  );

  return (
    <>
      <FormField
        control={control}
        name="placeName"
        label={t('cards.plan.place')}
        placeholder={t('cards.plan.placeExample')}
        hint={
          point
            ? t('cards.plan.pointHint', { point: formatPoint(point) })
            : t('cards.plan.placeHint')
        }
        trailing={button}
      />
      {isPicking && (
        <PlacePicker
          title={t('cards.plan.findPlace')}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
