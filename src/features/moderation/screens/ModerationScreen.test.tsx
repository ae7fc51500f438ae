import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { BILAL, LONG_AGO } from '@test/builders';
import { renderAlone, tap } from '@test/render';
import { aList, aServer } from '@test/server';

import { ModerationScreen } from './ModerationScreen';

const CASE = {
  id: randomUUID(),
  target_type: 'post',
  target_id: randomUUID(),
  created_at: LONG_AGO,
  author: BILAL,
  texts: ['Free money'],
  files: [],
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

  expect(screen.getByText('Nothing to review')).toBeVisible();
});

test('Hide asks first', async () => {
  const { server } = await openQueue();

  await tap('Hide');

  expect(screen.getByText('Hide this for everyone?')).toBeVisible();
  expect(server.received(`POST /reports/${CASE.id}/hide`)).toEqual([]);
});

test('a case that could not be settled comes back', async () => {
  const { server } = await openQueue();
  server.goDown();

  await tap('Dismiss');

  expect(screen.getByText('Free money')).toBeVisible();
});
