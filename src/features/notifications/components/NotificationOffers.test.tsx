import { act, screen } from '@testing-library/react-native';

import { anAndroid } from '@test/pocketedPhone';
import { renderAlone, tap, wait } from '@test/render';

import { NotificationOffers } from './NotificationOffers';

/** A new Android phone, whose owner will give this answer to the system's prompt. */
async function aNewPhone({ allows }) {
  const device = anAndroid({ isBatteryOptimised: true });
  const isAllowed = jest.fn(async () => false);

  device.notifications.isAllowed = isAllowed;
  device.notifications.requestPermission = jest.fn(async () => isAllowed.mockResolvedValue(allows));

  await renderAlone(NotificationOffers, { device });
  return device;
}

test("the reason comes before the system's prompt", async () => {
  const device = await aNewPhone({ allows: true });

  expect(screen.getByText(/when a friend messages or calls/)).toBeVisible();
  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
});

test('allowing notifications is enough to stay connected', async () => {
  const device = await aNewPhone({ allows: true });

  await tap('Turn on');

  expect(device.inUse()).toEqual(['service for messages']);
});

test('a phone that would hold messages back is offered the check', async () => {
  await aNewPhone({ allows: true });

  await tap('Turn on');

  expect(screen.getByText('Never miss a message')).toBeVisible();
});

test('a denial leads to the settings', async () => {
  const device = await aNewPhone({ allows: false });
  await tap('Turn on');

  await tap('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('the denial goes once notifications are allowed in the settings', async () => {
  const device = await aNewPhone({ allows: false });
  await tap('Turn on');
  act(() => device.lifecycle.setState({ isInFront: false }));

  device.notifications.isAllowed.mockResolvedValue(true);
  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait();

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('"Not now" holds after a restart', async () => {
  const device = await aNewPhone({ allows: true });
  await tap('Not now');

  screen.unmount();
  await renderAlone(NotificationOffers, { device });

  expect(screen.queryByRole('button')).toBeNull();
});
