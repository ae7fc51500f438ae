import { screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { hold, openGroup } from '@test/chats';
import { tap, wait } from '@test/render';

async function select(first, second) {
  const phone = await openGroup(
    chat => [chat.write(ME, 'one'), chat.write(ME, 'two'), chat.write(BILAL, 'three')],
    { 'PUT /stars/*': {} },
  );
  await hold(first);
  await tap('Select');
  await wait();
  await tap(second, 'checkbox');

  return { ...phone, ids: phone.message.map(({ id }) => id) };
}

test('selected messages are forwarded in the order of the chat', async () => {
  const { server, ids } = await select('three', 'one');

  await tap('Forward');
  await tap(/Goa Plan/, 'checkbox');
  await tap(/^Send/);

  expect(server.socket.sent('message.forward')).toMatchObject([
    { message_id: ids[0] },
    { message_id: ids[2] },
  ]);
});

test('selected messages are starred together', async () => {
  await select('one', 'three');

  await tap('Star');

  expect(screen.getAllByLabelText('Starred')).toHaveLength(2);
});

test('selected messages are deleted after one question', async () => {
  const { server } = await select('one', 'two');
  await tap('Delete');
  await tap('Delete for everyone');
  await wait();
  expect(screen.getByText('Delete 2 messages?')).toBeOnTheScreen();

  await tap('Delete for everyone');
  await wait();

  expect(server.socket.sent('message.delete')).toHaveLength(2);
});

test("a selection with someone else's message is deleted only for me", async () => {
  await select('one', 'three');

  await tap('Delete');

  expect(screen.getByText('Delete for me')).toBeOnTheScreen();
  expect(screen.queryByText('Delete for everyone')).toBeNull();
});

test('Back ends the selection and stays in the chat', async () => {
  await select('one', 'two');
  const count = screen.getByText('2 selected');

  await tap('Back');

  expect(count).not.toBeOnTheScreen();
  expect(screen.getByText('one')).toBeVisible();
});
