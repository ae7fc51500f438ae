import { act, screen } from '@testing-library/react-native';

import { toDay } from '@shared/utils/days';
import { aFriendship, BILAL, ME } from '@test/builders';
import { aDevice } from '@test/device';
import { renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';
import { aCall } from '@test/server/calls';
import { aHealthServer, CHECK_IN } from '@test/server/health';

const request = {
  ...aFriendship(BILAL),
  status: 'pending',
  requester_id: BILAL.id,
  addressee_id: ME.id,
};

const openHome = (answers, device?) => renderSignedIn({ server: aServer(answers), device });

function aNewcomer() {
  return { ...ME, created_at: new Date().toISOString() };
}

test('a newcomer sees first steps, and no check-in', async () => {
  const device = aDevice();
  device.notifications.isAllowed = async () => false;

  await openHome({ 'GET /me': aNewcomer() }, device);

  for (const step of ['Find your friends', 'Start a group', 'Turn on notifications'])
    expect(screen.getByText(step)).toBeVisible();
  expect(screen.queryByText('Check in')).toBeNull();
});

test('a newcomer accepts a friend request with one tap', async () => {
  const { server } = await openHome({
    'GET /me': aNewcomer(),
    'GET /friendships': aList([request]),
  });

  await tap('Accept');

  expect(server.received(`POST /friendships/${request.id}/accept`)).toHaveLength(1);
});

test('a missed call shows offline after a restart', async () => {
  const missed = aCall({ status: 'missed', direction: 'incoming' });
  const { device, server } = await openHome({
    'GET /calls/unseen': { count: 1 },
    'GET /calls': aList([missed]),
  });
  await wait(2000);
  screen.unmount();
  server.goDown();

  await renderApp({ device, server });

  expect(screen.getByRole('button', { name: 'Call back' })).toBeVisible();
});

test('a new missed call never offers to call the one before it back', async () => {
  const { server } = await openHome({
    'GET /calls/unseen': { count: 1 },
    'GET /calls': aList([aCall({ status: 'missed' })]),
  });
  server.routes['GET /calls/unseen'] = { count: 0 };
  act(() => server.socket.push('calls.seen', {}));
  await wait();

  server.routes['GET /calls/unseen'] = { count: 1 };
  server.routes['GET /calls'] = () => new Promise(() => {});
  act(() => server.socket.push('call.missed', aCall({ status: 'missed' })));
  await wait();

  expect(screen.queryByRole('button', { name: 'Call back' })).toBeNull();
});

test.each([
  ['asks for the check-in that is due', () => ({}), 1],
  ['does not ask for one made on another phone', () => ({ [toDay(new Date())]: CHECK_IN }), 0],
])('Home %s', async (_what, checkIns, count) => {
  await renderSignedIn({ server: aHealthServer({ checkIns: checkIns() }) });
  await wait();

  expect(screen.queryAllByText('Check in')).toHaveLength(count);
});

test("a festival shows only if it is of the member's own traditions", async () => {
  const today = { date: toDay(new Date()), is_expected: false };
  const festivals = [
    { ...today, name: 'Pongal', tradition: 'hindu' },
    { ...today, name: 'Maghi', tradition: 'sikh' },
  ];
  const device = aDevice();
  const { app } = await openHome({ 'GET /festivals': aList(festivals) }, device);
  await app.account.store.getState().session.storage.write('traditions', ['sikh']);
  screen.unmount();

  await openHome({ 'GET /festivals': aList(festivals) }, device);
  await wait();

  expect(screen.getByText('Maghi')).toBeVisible();
  expect(screen.queryByText('Pongal')).toBeNull();
});
