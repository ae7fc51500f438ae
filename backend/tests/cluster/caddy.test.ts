import { randomBytes } from 'node:crypto';

import { MAX_FILE_BYTES } from '@tapri/contract';
import { range } from 'es-toolkit';

import { aMember } from '../support/builders';
import { httpWith } from '../support/clients';
import { download, upload } from '../support/files';
import { aChatAcross, cluster, withCluster } from './support/cluster';
import { eventually } from './support/programs';
import { startCaddy } from './support/services';

withCluster(async () => ({ TRUSTED_PROXIES: 1 }));

let caddy;

beforeAll(async () => {
  caddy = await startCaddy(cluster.processes);
});

async function aMemberBehindCaddy() {
  return { http: httpWith((await aMember()).token, caddy) };
}

test('two members chat over wss', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChatAcross([caddy, caddy]);

  await ashaPhone.send(chat, 'Chai?');

  await eventually(async () =>
    expect(await bilalPhone.received('message.new')).toMatchObject([{ body: 'Chai?' }]),
  );
});

test('a file of 100 MB goes up and comes back', async () => {
  const asha = await aMemberBehindCaddy();
  const bytes = randomBytes(MAX_FILE_BYTES).fill(' ', 0, 4096);

  const { url } = await upload(asha, bytes);

  expect(bytes.equals((await download(asha, url)).body)).toBe(true);
});

describe('once a process has gone', () => {
  beforeAll(() => cluster.processes[1].stop('SIGTERM'));

  test('the other answers every request', async () => {
    const asha = await aMemberBehindCaddy();

    const answers = await Promise.all(range(10).map(() => asha.http.get('/me')));

    expect(answers.map(answer => answer.status)).toEqual(Array(10).fill(200));
  });
});
