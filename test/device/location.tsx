import { View } from 'react-native';

/** A phone in Koramangala whose owner has not been asked for their location yet, and will agree. */
export function aLocator() {
  let isAllowed = false;

  return {
    hasAccess: jest.fn(async () => isAllowed),
    requestAccess: jest.fn(async () => (isAllowed = true)),
    readPosition: jest.fn(async () => ({ lat: 12.9361, lng: 77.6229 })),
  };
}

/** Fire `move` on it with a point. */
export function PinMap({ onMove }) {
  return <View aria-label="Map" onMove={onMove} />;
}
