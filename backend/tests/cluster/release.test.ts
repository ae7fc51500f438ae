import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json, text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { aChat, aMember, itemsOf, verifyCode } from '../support/builders';
import { anonymous, connectWith } from '../support/clients';
import { aPhoto, upload } from '../support/files';
import { cluster, startRelease, withProcesses } from './support/cluster';
import { eventually } from './support/programs';

const NPM_START = ['npm', 'start', '--workspace', 'backend', '--no-update-notifier'];
const mails = [];

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onData: (stream, _session, done) =>
    text(stream)
      .then(mail => mails.push(mail))
      .finally(done),
});

let settings;

withProcesses(async basics => {
  settings = basics;
  await once(smtp.listen(new URL(settings.SMTP_URL).port, '127.0.0.1'), 'listening');

  return [await startRelease(settings)];
});

afterAll(() => smtp.close());

test.each(['tsx', 'esbuild', 'react-native'])('%s is not installed', name => {
  expect(existsSync(path.join(process.env.RELEASE_FOLDER, 'node_modules', name))).toBe(false);
});

test('a code that arrives by SMTP signs its reader in', async () => {
  await anonymous().post('/auth/request').send({ identifier: 'asha@example.com' });

  const answer = await verifyCode('asha@example.com', /(\d{6}) is your/.exec(mails[0])[1]);

  expect(answer.body).toHaveProperty('token');
});

test('two members chat, with nothing but PostgreSQL', async () => {
  const { chat, ashaPhone, bilalPhone } = await aChat();

  await ashaPhone.send(chat, 'Chai?');

  expect(await bilalPhone.received('message.new')).toMatchObject([{ body: 'Chai?' }]);
});

test('a photo is recognised and measured', async () => {
  const file = await upload(await aMember(), await aPhoto(300, 200).toBuffer());

  expect(file).toMatchObject({ kind: 'image', width: 300 });
});

test('the places are bundled', async () => {
  expect((await itemsOf(await aMember(), '/places?q=Pune'))[0].name).toBe('Pune');
});

test.each([
  ['/apps/cgpa/', 'text/html'],
  ['/apps/cgpa/main.js', 'text/javascript'],
])('%s is served', async (address, type) => {
  expect((await anonymous().get(address)).type).toBe(type);
});

test.each(['/dev/inbox', '/metrics'])('%s is not found', async address => {
  expect((await (await aMember()).http.get(address)).status).toBe(404);
});

test('metrics, on a port of their own, name a route and not the address asked for', async () => {
  const asha = await aMember();
  await asha.http.get(`/profiles/${asha.id}`);

  const answer = await fetch(
    `http://127.0.0.1:${cluster.processes[0].settings.METRICS_PORT}/metrics`,
  );

  expect(await answer.text()).toContain(
    '_count{method="GET",route="/profiles/:id",status="200"} 1',
  );
});

test("the operator's commands run", async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['backend/build/bin/cli.js', 'tiles', 'list'],
    { cwd: process.env.RELEASE_FOLDER, env: settings },
  );

  expect(stdout).toContain('Weather');
});

describe('npm start, on SIGTERM', () => {
  test('sends phones away to reconnect, and exits cleanly', async () => {
    const release = await startRelease(settings, NPM_START);
    const { socket } = await connectWith((await aMember()).token, release);
    const hangUp = new Promise(resolve => socket.on('disconnect', resolve));

    const exitCode = await release.stop('SIGTERM');

    expect([await hangUp, exitCode]).toEqual(['transport close', 0]);
    expect(release.output()).toContain('"stopped"');
  });

  test('finishes a request that is under way', async () => {
    const release = await startRelease(settings, NPM_START);
    const request = http.request(`${release.url}/me`, {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${(await aMember()).token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exit = release.stop('SIGTERM');
    await eventually(() => expect(release.output()).toContain('"draining"'));
    const [response] = await once(request.end('{"display_name":"Asha"}'), 'response');
    await exit;

    expect((await json(response)).display_name).toBe('Asha');
  });
});
