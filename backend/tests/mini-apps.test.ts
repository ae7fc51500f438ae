import { judgeAttendance } from '../mini-apps/attendance/attendance';
import { WORDS } from '../mini-apps/attendance/words';
import { averageOf } from '../mini-apps/cgpa/grades';
import { atStartOf, nextAfter, startOrPause, timeLeft } from '../mini-apps/focus/timer';
import { aMember, itemsOf } from './support/builders';
import { anonymous } from './support/clients';
import { withServer } from './support/server';

withServer();

test('each mini-app in the directory opens without a token', async () => {
  const apps = await itemsOf(await aMember(), '/mini-apps');

  const pages = await Promise.all(apps.map(app => anonymous().get(app.url)));

  expect(pages.map(page => page.type)).toEqual(['text/html', 'text/html', 'text/html']);
});

test('a page may connect to nothing', async () => {
  const page = await anonymous().get('/apps/cgpa/');

  expect(page.headers['content-security-policy']).toContain("default-src 'none'");
});

test('a page that does not exist is not found', async () => {
  expect((await anonymous().get('/apps/chess/')).status).toBe(404);
});

describe('attendance', () => {
  test.each([
    [36, 40, 75, 'You can miss 8 classes'],
    [33, 59, 55, 'You can miss 1 class'],
    [30, 40, 75, "Don't miss the next one"],
    [25, 40, 75, 'Attend 20 classes in a row'],
    [39, 40, 100, '100% is out of reach'],
    [41, 40, 75, 'Check your numbers'],
  ])('%i of %i, needing %i percent: %s', (attended, held, needed, verdict) => {
    expect(judgeAttendance({ attended, held, needed }, WORDS.en).verdict).toBe(verdict);
  });
});

describe('a grade point average', () => {
  test('is weighted by credits, and a half rounds up', () => {
    expect(
      averageOf([
        { credits: 37, points: 8 },
        { credits: 3, points: 9 },
      ]),
    ).toBe('8.08');
  });

  test('counts a failed subject', () => {
    expect(
      averageOf([
        { credits: 4, points: 10 },
        { credits: 4, points: 0 },
      ]),
    ).toBe('5.00');
  });

  test('leaves out a subject that has no grade yet', () => {
    expect(
      averageOf([
        { credits: 4, points: 10 },
        { credits: 4, points: NaN },
      ]),
    ).toBe('10.00');
  });
});

describe('the focus timer', () => {
  const MINUTE = 60_000;
  const FIRST_ROUND = atStartOf({ focusMinutes: 25, round: 1, isBreak: false });

  test('follows the clock while it runs', () => {
    expect(timeLeft(startOrPause(FIRST_ROUND, 0), 10 * MINUTE)).toBe(15 * MINUTE);
  });

  test('stands still while it is paused', () => {
    const paused = startOrPause(startOrPause(FIRST_ROUND, 0), MINUTE);

    expect(timeLeft(paused, 60 * MINUTE)).toBe(24 * MINUTE);
  });

  test('gives a long break after the fourth round', () => {
    const breaks = [3, 4].map(round => nextAfter({ ...FIRST_ROUND, round }).leftMs);

    expect(breaks).toEqual([5 * MINUTE, 15 * MINUTE]);
  });
});
