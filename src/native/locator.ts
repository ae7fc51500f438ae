import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { Locator } from '@shared/device/location';

const { ANDROID, IOS } = PERMISSIONS;

const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [IOS.LOCATION_WHEN_IN_USE]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];

// On Android high accuracy means GPS alone, which fails indoors and with approximate access.
const OPTIONS = {
  gps: { enableHighAccuracy: true, timeout: 6000, maximumAge: 10_000 },
  network: { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 },
};

function isAnyGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export function createLocator(): Locator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  return {
    hasAccess: () => checkMultiple(LOCATION_PERMISSIONS).then(isAnyGranted),
    requestAccess: () => requestMultiple(LOCATION_PERMISSIONS).then(isAnyGranted),
    readPosition: (source = 'network') =>
      new Promise((resolve, reject) =>
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          error => reject(new Error(error.message)),
          OPTIONS[source],
        ),
      ),
  };
}
