import { act, screen } from '@testing-library/react-native';

import { ME } from '@test/builders';
import { fillIn, renderSignedIn, tap, wait } from '@test/render';
import { aRefusal, aServer } from '@test/server';
import { aCall } from '@test/server/calls';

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

test('a save that ends during a ring leaves the ringer on screen', async () => {
  const slowly = () => new Promise(resolve => setTimeout(resolve, 5000, ME));
  const server = await openEditor({ 'PATCH /me': slowly });
  await fillIn('Display name', 'Asha R');
  await tap('Save');

  act(() => server.socket.push('call.ring', aCall()));
  await wait(5000);

  expect(screen.getByRole('button', { name: 'Decline' })).toBeVisible();
});
