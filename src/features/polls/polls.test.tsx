import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { BILAL, ME } from '@test/builders';
import { aPoll } from '@test/cards';
import { CHITRA, openGroup } from '@test/chats';
import { fillIn, tap, wait } from '@test/render';

import { pollCard } from './card';

const openPoll = (fields?, author = BILAL) =>
  openGroup(chat => chat.write(author, null, { card: aPoll(fields) }));

async function fillInPoll(...options) {
  const shown = await openGroup(chat => chat.write(BILAL, 'where to?'));
  await tap('Attach');
  await tap('Poll');
  await fillIn('Question', 'Where this weekend?');
  for (const [index, option] of options.entries()) await fillIn(`Option ${index + 1}`, option);

  return shown;
}

test('a poll is sent without its blank options', async () => {
  const { chat } = await fillInPoll('Lonavala', ' ', 'Alibaug ');

  await tap('Send poll');

  expect(chat.messages[0].card).toEqual(aPoll({ options: ['Lonavala', 'Alibaug'] }));
});

test.each([
  [['Goa'], 'Give 2 to 12 options.'],
  [['Goa', 'goa '], 'Two options say the same thing.'],
])('the options %j are refused, and stay', async (options, reason) => {
  await fillInPoll(...options);

  await tap('Send poll');

  expect(screen.getByText(reason)).toBeVisible();
  expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('Goa');
});

test('there is no field for a 13th option', async () => {
  await fillInPoll(...range(12).map(String));

  expect(screen.queryByLabelText('Option 13')).toBeNull();
});

test.each([
  [false, [1]],
  [true, [0, 1]],
])('where multiple is %s, two taps leave the choices %j', async (multiple, choices) => {
  const { message } = await openPoll({ multiple });

  await tap(/Lonavala/, multiple ? 'checkbox' : 'radio');
  await tap(/Alibaug/, multiple ? 'checkbox' : 'radio');

  expect(message.responses).toMatchObject([{ choices }]);
});

test('a vote shows at once offline, and goes on reconnect', async () => {
  const { server, message } = await openPoll();
  server.goDown();

  await tap(/Alibaug/, 'radio');
  expect(screen.getByRole('radio', { name: 'Alibaug, 1 vote' })).toBeChecked();
  server.comeBack();
  await wait();

  expect(message.responses).toMatchObject([{ choices: [1] }]);
});

test('a vote renders its own poll, and no other', async () => {
  const Bubble = jest.spyOn(pollCard, 'Bubble');
  const { chat } = await openGroup(({ write }) =>
    ['First?', 'Second?', 'Third?'].map(question =>
      write(BILAL, null, { card: aPoll({ question }) }),
    ),
  );
  await wait(2000);
  Bubble.mockClear();

  act(() => chat.respond(CHITRA, chat.messages[1], { choices: [0] }));
  await wait();

  expect(Bubble.mock.calls.map(([{ card }]) => card.question)).toEqual(['Second?']);
});

test('text in a busy chat does not restart the fetch of the open cards', async () => {
  const { server, chat } = await openGroup(({ write }) => write(BILAL, 'anyone up?'), {
    'GET /open-cards': () => new Promise(() => {}),
  });
  const fetches = server.received('GET /open-cards').length;

  act(() => void chat.write(BILAL, 'hello'));
  await wait();

  expect(server.received('GET /open-cards')).toHaveLength(fetches);
});

test('everyone can see who voted', async () => {
  const { chat, message } = await openPoll();
  act(() => chat.respond(CHITRA, message, { choices: [0] }));
  await wait();

  await tap('1 of 3 voted');

  expect(screen.getByText('Chitra Nair')).toBeOnTheScreen();
  expect(screen.queryByText('Close poll')).toBeNull();
});

test('a poll that its author closes takes no more taps', async () => {
  const { message } = await openPoll({}, ME);

  await tap('0 of 3 voted');
  await tap('Close poll');
  await wait();
  await tap('Close poll');
  await wait();

  expect(message.closed).toBe(true);
  expect(screen.getByRole('radio', { name: /Lonavala/ })).toBeDisabled();
});
