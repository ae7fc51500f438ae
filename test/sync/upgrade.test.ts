import { createMessageEngine } from '@features/messages/engine/messageEngine';
import { createHealthEngine } from '@features/vitals/engine/healthEngine';
import { serverAt } from '@shared/services/server';
import { createAccount } from '@shared/session/account';
import { createLog } from '@shared/storage/log';

import { startDevServer } from '../../backend/dev/devServer';
import { itemsOf } from '../../backend/tests/support/builders';
import { httpWith } from '../../backend/tests/support/clients';
import { aReleasedDatabase } from '../released/database';
import { aReleasedStorage, RELEASED_TOKEN } from '../released/phone';
import { aServer } from '../server';
import { aBareDevice, untilSent } from './phone';

let scratch, server, asha, account;

beforeEach(async () => {
  scratch = await aReleasedDatabase();
  server = await startDevServer(scratch.url);
  asha = { http: httpWith(RELEASED_TOKEN, server) };
});

afterEach(async () => {
  await account?.close();
  await server.stop();
  await scratch.drop();
});

async function openReleasedPhone(backend) {
  const device = { ...aBareDevice(), storage: await aReleasedStorage() };
  const engines = [createMessageEngine, createHealthEngine];

  await device.secureStore.saveToken(RELEASED_TOKEN);
  account = createAccount({ device, server: backend, engines, log: createLog(device.storage) });
  await account.restore();
  return account.store.getState().session;
}

function openOffline() {
  const unreachable = aServer();

  unreachable.goDown();
  return openReleasedPhone(unreachable);
}

describe('a phone from format 1', () => {
  test('keeps its draft', async () => {
    const { drafts } = await openOffline();

    expect(Object.values(drafts.store.getState())).toMatchObject([{ text: 'Half a thought' }]);
  });

  test('reads its messages offline', async () => {
    const session = await openOffline();

    expect(await session.engineOf(createMessageEngine).findHeld(() => true)).toHaveLength(6);
  });

  test('finds nothing in its data to complain of', async () => {
    const { log } = await openOffline();

    expect(await log.read()).toBe('');
  });

  test.each([
    ['message', '/messages/search?q=train', [{ body: 'Sent from the train' }]],
    ['edit and reaction', '/messages/search?q=paying', [{ responses: [{ emoji: '👍' }] }]],
    ['read mark', '/conversations', [{ unread_count: 0 }, { unread_count: 0 }]],
    ['check-in', '/vitals', [{ day: '2027-01-07' }, { day: '2027-01-08', mood: 4 }]],
  ])('sends its waiting %s', async (_what, path, expected) => {
    await untilSent(await openReleasedPhone(serverAt(server.url)));

    expect(await itemsOf(asha, path)).toMatchObject(expected);
  });
});

describe('a database from format 1', () => {
  test.each([
    ['/messages/search?q=wifi 1250', { body: 'The wi-fi bill is ₹1,250' }],
    ['/messages/search?q=dbms', { attachment: { name: 'DBMS unit 3 notes.pdf' } }],
    ['/messages/search?q=maggi', { card: { title: 'Maggi night' }, responses: [{ paid: true }] }],
    ['/stars', { body: 'The wi-fi bill is ₹1,250' }],
    ['/posts?kind=moment', { text: 'Exams are over', comment_count: 1 }],
  ])('answers %s', async (path, expected) => {
    expect(await itemsOf(asha, path)).toMatchObject([expected]);
  });
});

test('a split and a paid mark from before count in the balances', async () => {
  const group = (await itemsOf(asha, '/conversations')).find(chat => chat.kind === 'group');

  const balances = await itemsOf(asha, `/conversations/${group.id}/balances`);

  expect(balances.map(balance => balance.paise)).toEqual([0, -8300, 8300]);
});
