import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { BILAL, LONG_AGO } from '@test/builders';
import { renderAlone, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { ModerationScreen } from './ModerationScreen';

const CASE = {
  id: randomUUID(),
  target_type: 'post',
  target_id: randomUUID(),
  created_at: LONG_AGO,
  author: BILAL,
  texts: ['Free money'],
  files: [],
  context: [],
  is_urgent: false,
  record: [{ kind: 'warn', count: 2 }],
  reasons: [{ reason: 'Spam', count: 2 }],
  reporter_count: 2,
};

function openQueue() {
  const cases = [CASE];
  const server = aServer({
    'GET /reports': () => aList(cases),
    [`POST /reports/${CASE.id}/dismiss`]: () => cases.pop(),
  });

  return renderAlone(ModerationScreen, { server });
}

test('Dismiss takes a case off the queue', async () => {
  await openQueue();

  await tap('Dismiss');
  await tap('Dismiss');
  await wait();

  expect(screen.getByText('Nothing to review')).toBeVisible();
});

test('Hide asks first', async () => {
  const { server } = await openQueue();

  await tap('Hide');

  expect(screen.getByText('Hide this for everyone?')).toBeVisible();
  expect(server.received(`POST /reports/${CASE.id}/hide`)).toEqual([]);
});

test('a verdict that is refused says why', async () => {
  const { server } = await openQueue();
  server.routes[`POST /reports/${CASE.id}/dismiss`] = aRefusal('not_found');

  await tap('Dismiss');
  await tap('Dismiss');
  await wait();

  expect(screen.getByText("We couldn't find that.")).toBeVisible();
});

test("a case shows its age and its author's record", async () => {
  await openQueue();

  expect(screen.getByText(/2 reports · .+ ago/)).toBeVisible();
  expect(screen.getByText('On their record: 2 warnings.')).toBeVisible();
});
