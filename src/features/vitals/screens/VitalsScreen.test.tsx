import { act, screen } from '@testing-library/react-native';

import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aRefusal } from '@test/server';
import { aHealthServer, answerSlowly, CHECK_IN } from '@test/server/health';

import { CheckInScreen } from './CheckInScreen';
import { VitalsScreen } from './VitalsScreen';

const TODAY = '2027-01-07';
const HISTORY = {
  '2026-12-20': { ...CHECK_IN, sleep_h: 10 },
  '2027-01-04': { ...CHECK_IN, sleep_h: 6, water_glasses: 0 },
  '2027-01-06': { ...CHECK_IN, sleep_h: 8 },
};

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7, 12)));

function openVitals(health = {}) {
  return renderAlone(VitalsScreen, { server: aHealthServer(health) });
}

async function pickScalesAndSave() {
  await tap('Mood: 4 of 5', 'radio');
  await tap('Energy: 3 of 5', 'radio');
  await tap('Save');
}

describe('the check-in', () => {
  test('takes only taps', async () => {
    const { server } = await openVitals();

    await tap('More sleep');
    await tap('Less water');
    await pickScalesAndSave();

    expect(server.health.checkIns).toEqual({ [TODAY]: { ...CHECK_IN, water_glasses: 3 } });
    expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
  });

  test("made offline leaves alone what another phone stored and this one didn't touch", async () => {
    const server = aHealthServer({ checkIns: { [TODAY]: { ...CHECK_IN, mood: 1, energy: 1 } } });
    server.goDown();
    await renderAlone(VitalsScreen, { server });
    await pickScalesAndSave();

    server.comeBack();
    await wait();

    expect(server.health.checkIns).toEqual({ [TODAY]: CHECK_IN });
  });

  test.each(['7.5', '7,5', ' 7.50'])('reads "%s" as seven and a half hours', async typed => {
    const { server } = await openVitals();

    await fillIn('Sleep', typed);
    await pickScalesAndSave();

    expect(server.health.checkIns[TODAY].sleep_h).toBe(7.5);
  });

  test.each([
    ['Water', '31', /0 to 30/],
    ['Water', '', /0 to 30/],
    ['Sleep', '7.3', /half hours/],
    ['Sleep', '1e1', /half hours/],
  ])('rejects %s of "%s" at the field', async (field, typed, message) => {
    const { server } = await openVitals();

    await fillIn(field, typed);
    await pickScalesAndSave();

    expect(screen.getByText(message)).toBeVisible();
    expect(server.health.checkIns).toEqual({});
  });

  test('updates a day that is saved already', async () => {
    const { server } = await openVitals({ checkIns: { [TODAY]: CHECK_IN } });

    await tap('More water');
    await tap('Save');

    expect(server.health.checkIns).toEqual({ [TODAY]: { ...CHECK_IN, water_glasses: 7 } });
  });

  test('keeps what was typed while the day was still loading', async () => {
    const server = aHealthServer({ checkIns: { [TODAY]: CHECK_IN } });
    answerSlowly(server, 'GET /vitals');
    await renderAlone(VitalsScreen, { server });

    await fillIn('Water', '9');
    await wait(1000);
    await tap('Save');

    expect(server.health.checkIns).toEqual({ [TODAY]: { ...CHECK_IN, water_glasses: 9 } });
  });

  test('starts afresh at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 50));
    await openVitals({ checkIns: { [TODAY]: CHECK_IN } });

    await wait(15_000);

    expect(screen.getByRole('radio', { name: 'Mood: 4 of 5' })).not.toBeChecked();
    expect(screen.getByLabelText('Sleep, Yesterday: 7.5 h')).toBeVisible();
  });

  test('filled in before midnight is saved for that day', async () => {
    jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 50));
    const { server } = await openVitals();
    await fillIn('Water', '9');
    await wait(15_000);

    await pickScalesAndSave();

    expect(server.health.checkIns).toEqual({
      [TODAY]: { ...CHECK_IN, sleep_h: 7, water_glasses: 9 },
    });
  });

  test('says when it is only on the phone', async () => {
    const { server } = await openVitals();
    server.goDown();

    await pickScalesAndSave();

    expect(screen.getByText(/Saved on this phone/)).toBeVisible();
  });

  test('keeps its values and says why when the server refuses it', async () => {
    const { server } = await openVitals();
    server.routes[`PUT /vitals/${TODAY}`] = aRefusal('invalid_input', { day: 'future_date' });

    await pickScalesAndSave();

    expect(screen.getByText("This wasn't saved. That day hasn't come yet.")).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Mood: 4 of 5' })).toBeChecked();
  });

  test('empties when health data is deleted on another phone', async () => {
    const { server } = await openVitals();
    await pickScalesAndSave();

    act(() => server.clearFromAnotherPhone());
    await wait();

    expect(screen.getByRole('radio', { name: 'Mood: 4 of 5' })).not.toBeChecked();
  });
});

describe('a missed day', () => {
  test('is offered for filling in', async () => {
    const { navigations } = await openVitals({ checkIns: HISTORY });

    await tap('Fill in a missed day');
    await tap('Tuesday, 5 January');

    expect(navigations).toMatchObject([{ name: 'CheckIn', params: { day: '2027-01-05' } }]);
  });

  test('is saved under its own date', async () => {
    const server = aHealthServer();
    await renderAlone(CheckInScreen, { server, params: { day: '2027-01-05' } });

    await pickScalesAndSave();

    expect(Object.keys(server.health.checkIns)).toEqual(['2027-01-05']);
  });
});

describe('the charts', () => {
  test('average the week without its missed days', async () => {
    await openVitals({ checkIns: HISTORY });

    expect(screen.getByText('7 h on average')).toBeVisible();
  });

  test('tell a zero from a missed day', async () => {
    await openVitals({ checkIns: HISTORY });

    expect(screen.getByLabelText('Water, Monday: 0 glasses')).toBeVisible();
    expect(screen.getByLabelText('Water, Tuesday: No check-in')).toBeVisible();
  });

  test('widen to 30 days', async () => {
    await openVitals({ checkIns: HISTORY });

    await tap('30 days', 'radio');

    expect(screen.getByText('8 h on average')).toBeVisible();
  });

  test("show a day's value on a tap", async () => {
    await openVitals({ checkIns: HISTORY });

    await tap(/^Mood, Monday/);

    expect(screen.getByText('4 of 5')).toBeVisible();
  });

  test('come from the phone when the app starts offline', async () => {
    const { device, server } = await openVitals({ checkIns: HISTORY });
    screen.unmount();
    server.goDown();

    await renderAlone(VitalsScreen, { device, server });

    expect(screen.getByText('7 h on average')).toBeVisible();
  });
});

test.each([
  [false, 0],
  [true, 1],
])('with cycle tracking %s, there are %d Cycle sections', async (cycle_tracking, count) => {
  await openVitals({ cycle_tracking });

  expect(screen.queryAllByText('Cycle')).toHaveLength(count);
});
