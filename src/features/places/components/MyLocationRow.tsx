import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@shared/components/Button';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { useDevice } from '@shared/device/useDevice';
import { colors } from '@shared/theme/tokens';

import { useLocateMe } from '../hooks/usePlaces';
import type { PickedPlace } from '../pickedPlace';

export function MyLocationRow({ onPick }: { onPick: (place: PickedPlace) => void }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { mutate, data, isPending, isError } = useLocateMe();
  const isDenied = data === 'denied';

  return (
    <>
      <ListRow
        title={t(isPending ? 'places.locating' : 'places.useMyLocation')}
        leading={<IconBadge icon="my-location" color="success" />}
        trailing={isPending && <ActivityIndicator aria-hidden color={colors.secondary} />}
        disabled={isPending}
        onPress={() =>
          mutate(undefined, { onSuccess: place => place !== 'denied' && onPick(place) })
        }
      />

      {(isDenied || isError) && (
        <View role="alert" className="gap-3 px-4 pb-3 pt-1">
          <Note>{t(isDenied ? 'places.denied' : 'places.notLocated')}</Note>
          {isDenied && (
            <Button
              label={t('common.openSettings')}
              variant="secondary"
              onPress={() => void permissions.openSettings()}
            />
          )}
        </View>
      )}
    </>
  );
}
