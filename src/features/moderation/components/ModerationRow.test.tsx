import { screen } from '@testing-library/react-native';

import { ME } from '@test/builders';
import { renderAlone } from '@test/render';
import { aServer } from '@test/server';

import { ModerationRow } from './ModerationRow';

test('a moderator is shown the way to the queue, and how much waits there', async () => {
  await renderAlone(ModerationRow, {
    server: aServer({
      'GET /me': { ...ME, role: 'moderator' },
      'GET /reports/count': { cases: 2, appeals: 1 },
    }),
  });

  expect(screen.getByText('Moderation queue')).toBeVisible();
  expect(screen.getByLabelText('3 waiting')).toBeVisible();
});

test('a member is not', async () => {
  await renderAlone(ModerationRow);

  expect(screen.queryByText('Moderation queue')).toBeNull();
});
