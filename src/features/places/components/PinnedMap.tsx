import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import type { PinMapProps } from '@shared/device/location';
import { useDevice } from '@shared/device/useDevice';

const PIN_SIZE = 48;

// The tip of the icon is this far below its centre.
const PIN_TIP = (PIN_SIZE * 10) / 24;

/** A map with a pin at its centre. It is nothing on a build without a map. */
export function PinnedMap({ className, ...map }: PinMapProps & { className: string }): ReactNode {
  const { PinMap } = useDevice();
  if (!PinMap) return null;

  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden rounded-card bg-surface',
        className,
      )}
    >
      <PinMap {...map} />
      <View className="pointer-events-none" style={{ bottom: PIN_TIP }}>
        <Icon name="place" size={PIN_SIZE} color="pink" />
      </View>
    </View>
  );
}
