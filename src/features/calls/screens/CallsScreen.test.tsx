import { ERRORS } from '@tapri/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { aConversation, aFriendship, BILAL, ME } from '@test/builders';
import { linesFor } from '@test/calls';
import { renderAlone, renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';
import { aCall } from '@test/server/calls';

import { CallsScreen } from './CallsScreen';
import { NewCallScreen } from './NewCallScreen';

const AT_SIX = new Date(2026, 0, 7, 18, 5).toISOString();

function aCallServer(answers) {
  const [{ server }] = linesFor(ME, BILAL);

  Object.assign(server.routes, answers);
  return server;
}

function renderHistory(...calls) {
  return renderAlone(CallsScreen, { server: aCallServer({ 'GET /calls': aList(calls) }) });
}

test('with no calls, it says how to start one', async () => {
  const { navigations } = await renderHistory();

  await tap('Start a call');

  expect(navigations).toMatchObject([{ name: 'NewCall' }]);
});

test.each([
  [{ status: 'ended', duration_s: 40 }, '6:05 pm · 40 s'],
  [{ status: 'ended', duration_s: 1440 }, '6:05 pm · 24 min'],
  [{ status: 'ended', duration_s: 3900 }, '6:05 pm · 1 h 5 min'],
  [{ status: 'ended', duration_s: 0 }, "Didn't connect · 6:05 pm"],
  [{ status: 'missed' }, 'Missed · 6:05 pm'],
  [{ status: 'declined' }, 'Declined · 6:05 pm'],
])('%j reads "%s"', async (fields, line) => {
  await renderHistory(aCall({ ...fields, started_at: AT_SIX }));

  expect(screen.getByText(line)).toBeVisible();
});

test('tapping an entry calls again in the same way', async () => {
  const call = aCall({ status: 'missed', media: 'video' });
  const { server } = await renderHistory(call);

  await tap(/Bilal Khan/);

  expect(server.socket.sent('call.start')).toEqual([
    { conversation_id: call.conversation_id, media: 'video' },
  ]);
});

test('the entry of a group that the member has left says so', async () => {
  const group = { kind: 'group', title: 'Goa Plan', has_left_group: true };
  const { server } = await renderHistory(aCall({ ...group, status: 'missed' }));

  await tap(/Goa Plan/);

  expect(screen.getByText("You're no longer in this group.")).toBeVisible();
  expect(server.socket.sent('call.start')).toEqual([]);
});

test('a double tap is not taken for a second call', async () => {
  await renderHistory(aCall({ status: 'missed' }));

  fireEvent.press(screen.getByText('Bilal Khan'));
  await tap(/Bilal Khan/);

  expect(screen.queryByText(ERRORS.already_in_call.message)).toBeNull();
});

test('offline, a call does not start', async () => {
  const { device } = await renderHistory(aCall({ status: 'missed' }));
  act(() => device.network.setState({ isOnline: false }));

  await tap(/Bilal Khan/);

  expect(screen.getAllByText("You're offline")).toHaveLength(2);
  expect(device.permissions.request).not.toHaveBeenCalled();
});

test('Missed asks the server for missed calls only', async () => {
  const { server } = await renderHistory();

  await tap('Missed', 'radio');

  expect(server.received('GET /calls').at(-1)).toEqual({ filter: 'missed' });
});

test('the end of the list loads the next page', async () => {
  const first = { items: [aCall({ status: 'missed' })], next_cursor: 'next' };
  const second = aList([aCall({ status: 'declined', started_at: AT_SIX })]);

  await renderAlone(CallsScreen, {
    server: aServer({ 'GET /calls': ({ cursor }) => (cursor ? second : first) }),
  });

  expect(await screen.findByText('Declined · 6:05 pm')).toBeVisible();
});

test('the badge counts missed calls until the tab is opened', async () => {
  const server = aServer({
    'GET /calls': aList(),
    'GET /calls/unseen': { count: 2 },
    'DELETE /calls/unseen': {},
  });
  await renderSignedIn({ server });
  const tab = () => within(screen.getByRole('tab', { name: /Calls/ }));
  expect(tab().getByText('2')).toBeVisible();

  await tap(/Calls/, 'tab');

  expect(tab().queryByText('2')).toBeNull();
});

test('New call rings a friend in their direct chat', async () => {
  const chat = aConversation([ME, BILAL]);
  const server = aCallServer({
    'GET /friendships': aList([aFriendship(BILAL)]),
    'POST /conversations': chat,
  });
  await renderAlone(NewCallScreen, { server });

  await tap('Audio call');

  expect(server.socket.sent('call.start')).toEqual([{ conversation_id: chat.id, media: 'audio' }]);
});

test('a slow New call rings nobody once the member has gone back', async () => {
  const server = aCallServer({
    'GET /calls': aList(),
    'GET /friendships': aList([aFriendship(BILAL)]),
    'POST /conversations': () => delay(5000).then(() => aConversation([ME, BILAL])),
  });
  await renderSignedIn({ server });
  await tap('Calls', 'tab');
  await tap('New call');
  await tap('Audio call');

  await tap('Back');
  await wait(5000);

  expect(server.socket.sent('call.start')).toEqual([]);
});
