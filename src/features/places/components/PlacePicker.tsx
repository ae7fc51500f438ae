import type { Point } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { SearchField } from '@shared/components/SearchField';
import { useIsUncovered } from '@shared/navigation/useIsUncovered';

import { useRecentPlaces } from '../hooks/useRecentPlaces';
import type { PickedPlace } from '../pickedPlace';
import { PinView } from './PinView';
import { PlaceResults } from './PlaceResults';
import { PlaceShortcuts } from './PlaceShortcuts';

interface Props {
  title: string;
  /** Where the map opens, and what a search prefers to be near. */
  near?: Point;
  onPick: (place: PickedPlace) => void;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. A pick also closes it. */
export function PlacePicker({ title, near, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const recent = useRecentPlaces();
  const isUncovered = useIsUncovered(true);
  const [typed, setTyped] = useState('');
  const [map, setMap] = useState<{ start?: Point } | null>(null);

  const text = typed.trim();
  const around = near ?? recent.places[0];
  const goBack = map ? () => setMap(null) : onClose;

  function pick(place: PickedPlace): void {
    recent.add(place);
    onPick(place);
    onClose();
  }

  return (
    <Modal
      visible={isUncovered}
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={goBack}
    >
      <Screen>
        <Header title={title} onBack={goBack} />

        {map ? (
          <PinView start={map.start} onPick={pick} />
        ) : (
          <>
            <View className="px-4 pb-3">
              <SearchField
                autoFocus
                label={t('places.search')}
                value={typed}
                onChangeText={setTyped}
              />
            </View>
            <ScrollBody>
              {text ? (
                <PlaceResults
                  text={text}
                  near={around}
                  onPick={pick}
                  onOpenMap={start => setMap({ start })}
                />
              ) : (
                <PlaceShortcuts
                  recent={recent.places}
                  onPick={pick}
                  onOpenMap={() => setMap({ start: around })}
                />
              )}
            </ScrollBody>
          </>
        )}
      </Screen>
    </Modal>
  );
}
