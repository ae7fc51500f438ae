import type { Point } from '@tapri/contract';

import type { Locator } from '@shared/device/location';

const OPTIONS = { timeout: 15_000, maximumAge: 60_000 };

function readPosition(): Promise<Point> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      OPTIONS,
    ),
  );
}

async function hasAccess(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });

  return state === 'granted';
}

export const locator: Locator = {
  hasAccess,
  // A browser asks for the permission only when a page reads the position.
  requestAccess: () => readPosition().then(() => true, hasAccess),
  readPosition,
};
