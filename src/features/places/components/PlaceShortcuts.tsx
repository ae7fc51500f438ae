import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { useDevice } from '@shared/device/useDevice';

import type { PickedPlace } from '../pickedPlace';
import { MyLocationRow } from './MyLocationRow';
import { RecentPlaces } from './RecentPlaces';

interface Props {
  recent: PickedPlace[];
  onPick: (place: PickedPlace) => void;
  onOpenMap: () => void;
}

/** The ways to pick a place without typing. */
export function PlaceShortcuts({ recent, onPick, onOpenMap }: Props): ReactNode {
  const { t } = useTranslation();
  const hasMap = useDevice().PinMap !== null;

  return (
    <>
      <RowGroup>
        <MyLocationRow onPick={onPick} />
        {hasMap && (
          <ListRow
            title={t('places.pickOnMap')}
            leading={<IconBadge icon="map" color="blue" />}
            onPress={onOpenMap}
          />
        )}
      </RowGroup>

      {recent.length > 0 ? (
        <Section title={t('places.recent')}>
          <RecentPlaces places={recent} onPick={onPick} />
        </Section>
      ) : (
        <Note>{t('places.searchHint')}</Note>
      )}
    </>
  );
}
