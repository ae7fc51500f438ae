import { createScratchDatabase } from '../dev/databases';
import { startDevServer } from '../dev/devServer';
import { itemsOf } from './support/builders';
import { ageCall, anActiveCall, aRingingCall, updateAfter } from './support/calls';
import { server } from './support/server';

let scratch;

async function startServer() {
  Object.assign(server, await startDevServer(scratch.url));
}

/** Returns once the server has checked every deadline. */
async function nextCheck() {
  const { call, ashaPhone } = await aRingingCall();

  await updateAfter(ashaPhone, () => ageCall(call, 45));
}

beforeAll(async () => {
  scratch = await createScratchDatabase();
  await startServer();
});

afterAll(() => server.stop().finally(() => scratch.drop()));

test('a call that rings for 45 seconds is missed on both sides', async () => {
  const { asha, bilal, call, ashaPhone } = await aRingingCall();

  await updateAfter(ashaPhone, () => ageCall(call, 45));

  expect(await itemsOf(asha, '/calls')).toMatchObject([
    { status: 'missed', direction: 'outgoing', duration_s: 0 },
  ]);
  expect(await itemsOf(bilal, '/calls')).toMatchObject([
    { status: 'missed', direction: 'incoming', duration_s: 0 },
  ]);
});

test('a call still rings after 35 seconds', async () => {
  const { bilal, call } = await aRingingCall();

  await ageCall(call, 35);
  await nextCheck();

  expect(await itemsOf(bilal, '/calls')).toMatchObject([{ status: 'ringing' }]);
});

test('a ring becomes missed after a restart too', async () => {
  const { asha, call } = await aRingingCall();
  await server.stop();
  await startServer();

  const update = await updateAfter(await asha.connect(), () => ageCall(call, 45));

  expect(update).toMatchObject({ id: call.id, status: 'missed' });
});

test('someone who comes online ten minutes later finds a history entry and no ring', async () => {
  const { bilal, call, ashaPhone, bilalPhone } = await aRingingCall();
  bilalPhone.socket.close();
  await updateAfter(ashaPhone, () => ageCall(call, 600));

  const { calls } = await (await bilal.connect()).ask('call.sync', { call_id: null });

  expect(calls).toEqual([]);
  expect(await itemsOf(bilal, '/calls')).toMatchObject([{ status: 'missed' }]);
});

test('someone who reconnects stays in the call', async () => {
  const { asha, call, ashaPhone } = await anActiveCall();
  ashaPhone.socket.close();
  await asha.connect();

  await ageCall(call, 600);
  await nextCheck();

  expect(await itemsOf(asha, '/calls')).toMatchObject([{ status: 'active' }]);
});

test('signing out leaves the call', async () => {
  const { asha, bilalPhone } = await anActiveCall();

  const update = await updateAfter(bilalPhone, () => asha.http.post('/auth/sign-out'));

  expect(update.status).toBe('ended');
});

test('blocking the other person ends a one-to-one call', async () => {
  const { asha, bilal, bilalPhone } = await anActiveCall();

  const update = await updateAfter(bilalPhone, () => asha.http.put(`/blocks/${bilal.id}`));

  expect(update.status).toBe('ended');
});
