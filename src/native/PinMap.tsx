import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import { HAS_GOOGLE_MAPS_KEY } from '@config/maps';
import type { PinMapProps } from '@shared/device/location';

function NativeMap({ start, span, onMove }: PinMapProps): ReactNode {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="dark"
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      initialRegion={{
        latitude: start.lat,
        longitude: start.lng,
        latitudeDelta: span,
        longitudeDelta: span,
      }}
      onRegionChangeComplete={centre => onMove({ lat: centre.latitude, lng: centre.longitude })}
    />
  );
}

/** Android's map crashes without a Google Maps key. iOS draws Apple's, which needs none. */
export const PinMap = Platform.OS === 'ios' || HAS_GOOGLE_MAPS_KEY ? NativeMap : null;
