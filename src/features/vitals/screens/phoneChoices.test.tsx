import { act, screen } from '@testing-library/react-native';

import { fillIn, flip, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList } from '@test/server';
import { aHealthServer, CHECK_IN, VITALS_TILE } from '@test/server/health';

const PERIODS = [{ start_date: '2026-11-25' }, { start_date: '2026-12-23' }];

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 7)));

async function openSettings(health?) {
  const server = aHealthServer(health);
  server.routes['GET /tiles'] = aList([VITALS_TILE]);
  const app = await renderSignedIn({ server });
  await tap(/Vitals/);
  await tap('Vitals settings');

  return app;
}

async function leaveAndReturn({ lifecycle }) {
  for (const isInFront of [false, true]) await act(async () => lifecycle.setState({ isInFront }));
  await wait();
}

describe('the lock', () => {
  async function restartInOtherHands() {
    const { device, server } = await openSettings();
    await flip('Lock Vitals');
    screen.unmount();
    device.screenLock.confirmOwner.mockResolvedValue(false);

    await renderApp({ device, server });
  }

  test('keeps Vitals from someone who cannot unlock the phone', async () => {
    await restartInOtherHands();

    await tap(/Vitals/);

    expect(screen.getByText('Your health data is locked')).toBeVisible();
    expect(screen.queryByText("Today's check-in")).toBeNull();
  });

  test('keeps the download of all data from them too', async () => {
    await restartInOtherHands();

    await tap('Settings');
    await tap(/Download my data/);

    expect(screen.getByText('Your health data is locked')).toBeVisible();
  });

  test('shuts when the app is left, and keeps a half-filled form', async () => {
    const { device } = await openSettings();
    await flip('Lock Vitals');
    await tap('Back');
    await fillIn('Sleep', '6.5');

    await leaveAndReturn(device);
    await tap('Unlock');

    expect(screen.getByDisplayValue('6.5')).toBeVisible();
  });

  test('takes an open question with it when it shuts', async () => {
    const { device } = await openSettings();
    await flip('Lock Vitals');
    await tap('Delete all health data');

    await leaveAndReturn(device);
    await wait(1000);

    expect(screen.queryByText('Delete everything')).toBeNull();
  });

  test('takes an open date picker with it too', async () => {
    const { device } = await openSettings({ cycle_tracking: true });
    await flip('Lock Vitals');
    for (const step of ['Open Cycle', 'Log a period', /First day/]) await tap(step);

    await leaveAndReturn(device);

    expect(screen.queryByLabelText('Date picker', { includeHiddenElements: true })).toBeNull();
  });

  test('asks once when it is flipped twice', async () => {
    const { device } = await openSettings();
    device.screenLock.confirmOwner.mockReturnValue(new Promise(() => undefined));

    await flip('Lock Vitals');
    await flip('Lock Vitals');

    expect(device.screenLock.confirmOwner).toHaveBeenCalledTimes(1);
  });

  test('asks again once Vitals has been closed', async () => {
    const { device } = await openSettings();
    await flip('Lock Vitals');
    await tap('Back');
    await tap('Back');

    await tap(/Vitals/);

    expect(device.screenLock.confirmOwner).toHaveBeenCalledTimes(2);
  });

  test('stays off on a phone without a screen lock', async () => {
    const { device } = await openSettings();
    device.screenLock.isSet.mockResolvedValue(false);

    await flip('Lock Vitals');

    expect(screen.getByRole('switch', { name: 'Lock Vitals' })).not.toBeChecked();
  });
});

describe('reminders', () => {
  const daysOf = device => device.notifications.scheduled().map(({ at }) => new Date(at).getDate());

  test('skip a day that has its check-in', async () => {
    const { device } = await openSettings({ checkIns: { '2027-01-08': CHECK_IN } });

    await flip('Daily reminder');

    expect(daysOf(device).slice(0, 2)).toEqual([9, 10]);
  });

  test('skip a day that has its check-in from another phone', async () => {
    const { device, server } = await openSettings();
    await flip('Daily reminder');
    screen.unmount();
    server.health.checkIns['2027-01-08'] = CHECK_IN;

    await renderApp({ device, server });

    expect(daysOf(device).slice(0, 2)).toEqual([9, 10]);
  });

  test('come two days before a period, and say nothing of it', async () => {
    const { device } = await openSettings({ cycle_tracking: true, periods: PERIODS });

    await flip('Period reminder');

    expect(daysOf(device)).toEqual([18]);
    expect(device.notifications.scheduled()).toMatchObject([
      { title: 'Got a minute?', body: "Here's the reminder you asked for." },
    ]);
  });

  test('of a period go with the health data', async () => {
    const { device, server } = await openSettings({ cycle_tracking: true, periods: PERIODS });
    await flip('Period reminder');

    server.clearFromAnotherPhone();
    await wait();

    expect(daysOf(device)).toEqual([]);
  });
});
