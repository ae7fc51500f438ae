import { screen } from '@testing-library/react-native';

import { flip, renderAlone, tap } from '@test/render';
import { aHealthServer } from '@test/server/health';

import { VitalsSettingsScreen } from './VitalsSettingsScreen';

const PERIOD = { start_date: '2025-03-10' };

async function openSettings(cycle_tracking = true) {
  const server = aHealthServer({ cycle_tracking, periods: [PERIOD] });
  await renderAlone(VitalsSettingsScreen, { server });

  return server;
}

test('the switch opts in to cycle tracking', async () => {
  const { health } = await openSettings(false);

  await flip(/Cycle tracking/);

  expect(health.profile.cycle_tracking).toBe(true);
});

test.each([
  ['Turn off and keep logs', [PERIOD]],
  ['Turn off and delete logs', []],
])('"%s" does what it says', async (choice, logs) => {
  const { health } = await openSettings();

  await flip(/Cycle tracking/);
  await tap(choice);

  expect(health).toMatchObject({ profile: { cycle_tracking: false }, logs });
});

test('nothing is deleted when the question is cancelled', async () => {
  const { health } = await openSettings();

  await tap('Delete all health data');
  await tap('Cancel');

  expect(health.logs).toHaveLength(1);
});

test('a deletion that cannot reach the server says so', async () => {
  const server = await openSettings();
  server.goDown();

  await tap('Delete all health data');
  await tap('Delete everything');

  expect(screen.getByText("You're offline")).toBeVisible();
});
