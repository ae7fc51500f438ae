import { fireEvent, screen } from '@testing-library/react-native';

import { aDevice } from '@test/device';
import { KORAMANGALA, PLACE_ROUTES, PUNE } from '@test/places';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { PlacePicker } from './PlacePicker';

async function showPicker({ device = aDevice(), near = undefined } = {}) {
  const onPick = jest.fn();
  const server = aServer(PLACE_ROUTES);

  await renderAlone(
    () => <PlacePicker title="Pickup" near={near} onPick={onPick} onClose={() => {}} />,
    { device, server },
  );

  return { device, server, onPick };
}

test('a place is picked by search', async () => {
  const { onPick } = await showPicker();

  await fillIn('Search for a place', 'Church');
  await tap(/Church Street/);

  expect(onPick.mock.calls).toMatchObject([[{ name: 'Church Street', lat: 12.975, lng: 77.604 }]]);
});

test('a search asks for what is near', async () => {
  const { server } = await showPicker({ near: KORAMANGALA });

  await fillIn('Search for a place', 'MG Road');

  expect(server.received('GET /places')).toEqual([{ q: 'MG Road', lat: 12.935, lng: 77.624 }]);
});

test('a search that finds nothing says what to try', async () => {
  await showPicker();

  await fillIn('Search for a place', 'Atlantis');

  expect(screen.getByText('Try the area or the town around it.')).toBeVisible();
});

test('a town that stands in for a place is marked as not exact', async () => {
  const { server } = await showPicker();
  server.routes['GET /places'] = aList([{ ...PUNE, is_inexact: true }]);

  await fillIn('Search for a place', 'Ruby Hall Pune');

  expect(screen.getByText('Not exact · Maharashtra')).toBeVisible();
});

test('Drop a pin opens the map on that town', async () => {
  const { onPick, server } = await showPicker({ near: KORAMANGALA });
  server.routes['GET /places'] = aList([{ ...PUNE, is_inexact: true }]);
  await fillIn('Search for a place', 'Ruby Hall Pune');

  await tap('Drop a pin');
  await tap('Use this spot');

  expect(onPick.mock.calls).toMatchObject([[{ name: 'Near Pune', lat: 18.52, source: 'pin' }]]);
});

test('a place from OpenStreetMap brings its credit', async () => {
  const { server } = await showPicker();
  server.routes['GET /places'] = aList([{ ...PUNE, is_from_osm: true }]);

  await fillIn('Search for a place', 'Pune');

  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeVisible();
});

test('a place picked twice is among the recent ones once, after a restart', async () => {
  const { device } = await showPicker();
  await fillIn('Search for a place', 'Pune');
  await tap(/Pune/);
  await tap(/Pune/);
  screen.unmount();

  await showPicker({ device });

  expect(screen.getAllByText('Pune')).toHaveLength(1);
});

test('my location keeps its position and is named after a place nearby', async () => {
  const { onPick } = await showPicker();

  await tap('Use my location');

  expect(onPick.mock.calls).toMatchObject([[{ name: 'Near Koramangala', lat: 12.9361 }]]);
});

test('indoors, where GPS fails, my location comes from the network', async () => {
  const { device, onPick } = await showPicker();
  device.locator.readPosition.mockRejectedValueOnce(new Error('Timed out'));

  await tap('Use my location');

  expect(device.locator.readPosition.mock.calls).toEqual([['gps'], ['network']]);
  expect(onPick).toHaveBeenCalled();
});

test('my location is picked even when it cannot be named', async () => {
  const { onPick, server } = await showPicker();
  server.goDown();

  await tap('Use my location');

  expect(onPick.mock.calls).toMatchObject([[{ name: 'My location', lat: 12.9361 }]]);
});

test('without the permission it asks for manual entry', async () => {
  const { device } = await showPicker();
  device.locator.requestAccess.mockResolvedValue(false);

  await tap('Use my location');

  expect(screen.getByText(/Type a place instead/)).toBeVisible();
  expect(device.locator.readPosition).not.toHaveBeenCalled();
});

test('with location switched off it says so', async () => {
  const { device } = await showPicker();
  device.locator.readPosition.mockRejectedValue(new Error('No location provider available.'));

  await tap('Use my location');

  expect(screen.getByText(/Check that location is on/)).toBeVisible();
});

test('a pin is picked where the map came to rest', async () => {
  const { onPick } = await showPicker({ near: KORAMANGALA });
  await tap('Pick on the map');

  fireEvent(screen.getByLabelText('Map'), 'move', { lat: 12.977, lng: 77.601 });
  await wait();
  await tap('Use this spot');

  expect(onPick.mock.calls).toMatchObject([[{ name: 'Near Church Street', lat: 12.977 }]]);
});

test('a build without a map offers no pin', async () => {
  await showPicker({ device: { ...aDevice(), PinMap: null } });

  expect(screen.queryByText('Pick on the map')).toBeNull();
});
