import { screen } from '@testing-library/react-native';

import { ME } from '@test/builders';
import { fillIn, renderSignedIn, tap } from '@test/render';
import { aRefusal, aServer } from '@test/server';

async function openEditor(answers = {}) {
  const server = aServer({ 'PATCH /me': changes => ({ ...ME, ...changes }), ...answers });
  await renderSignedIn({ server });
  await tap('Settings');
  await tap(/Edit profile/);

  return server;
}

test('only what changed is sent', async () => {
  const server = await openEditor();
  await fillIn('Display name', ' Asha R ');

  await tap('Save');

  expect(server.received('PATCH /me')).toEqual([{ display_name: 'Asha R' }]);
});

test('Settings shows the change once it is saved', async () => {
  await openEditor();
  await fillIn('Handle', '@Asha.R');

  await tap('Save');

  expect(screen.getByText('@asha.r')).toBeVisible();
});

test('the photo can be removed', async () => {
  const server = await openEditor({ 'GET /me': { ...ME, avatar_url: `/media/${ME.id}.jpg` } });
  await tap('Change photo');
  await tap('Remove photo');

  await tap('Save');

  expect(server.received('PATCH /me')).toEqual([{ avatar_id: null }]);
});

test('a taken handle is refused at its field', async () => {
  await openEditor({ 'PATCH /me': aRefusal('handle_taken', { handle: 'handle_taken' }) });
  await fillIn('Handle', 'bilal');

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken.');
});

test('going back with a change asks first', async () => {
  await openEditor();
  await fillIn('Display name', 'Asha R');

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
