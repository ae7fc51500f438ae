import { screen } from '@testing-library/react-native';

import { ME } from '@test/builders';
import { renderAlone } from '@test/render';
import { aServer } from '@test/server';

import { ModerationRow } from './ModerationRow';

test('a moderator is shown the way to the queue', async () => {
  await renderAlone(ModerationRow, {
    server: aServer({ 'GET /me': { ...ME, role: 'moderator' } }),
  });

  expect(screen.getByText('Moderation queue')).toBeVisible();
});

test('a member is not', async () => {
  await renderAlone(ModerationRow);

  expect(screen.queryByText('Moderation queue')).toBeNull();
});
