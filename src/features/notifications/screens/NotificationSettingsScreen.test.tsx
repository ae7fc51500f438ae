import { screen } from '@testing-library/react-native';

import { aDevice } from '@test/device';
import { flip, renderAlone } from '@test/render';
import { aServer } from '@test/server';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

function renderSettings(device = aDevice()) {
  const preferences = { messages: true, calls: true, show_previews: true, activity: true };
  const server = aServer({
    'GET /notification-preferences': () => preferences,
    'PATCH /notification-preferences': changes => Object.assign(preferences, changes),
  });

  return renderAlone(NotificationSettingsScreen, { device, server });
}

test('a switch saves its own preference', async () => {
  const { server } = await renderSettings();

  await flip(/Show previews/);

  expect(server.received('PATCH /notification-preferences')).toEqual([{ show_previews: false }]);
  expect(screen.getByRole('switch', { name: /Show previews/ })).not.toBeChecked();
});

test('a switch that cannot be saved goes back', async () => {
  const { server } = await renderSettings();
  server.goDown();

  await flip(/Show previews/);

  expect(screen.getByRole('switch', { name: /Show previews/ })).toBeChecked();
  expect(screen.getByText("You're offline")).toBeVisible();
});

test('it offers to turn notifications on while the system has them off', async () => {
  const device = aDevice();
  device.notifications.isAllowed = async () => false;

  await renderSettings(device);

  expect(screen.getByRole('button', { name: 'Turn on' })).toBeVisible();
});
