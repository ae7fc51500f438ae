import { randomUUID } from 'node:crypto';

import { FACTS, PAGE_PATHS, WHAT_IS_STORED } from '@tapri/contract';
import escapeHtml from 'escape-html';

import { SAMPLE_OPERATOR } from '../dev/sample/operator';
import { aMember, aPhoneNumber } from './support/builders';
import { anonymous } from './support/clients';
import { server, withServer } from './support/server';

withServer({ operator: { ...SAMPLE_OPERATOR, OPERATOR_NAME: 'Chai & <Code>' } });

async function read(path) {
  const { text } = await anonymous().get(path).expect(200).expect('Content-Type', /html/);

  return text;
}

test.each(Object.values(PAGE_PATHS))('%s is open to anyone, in both languages', async path => {
  expect(await read(path)).toContain('<html lang="en">');
  expect(await read(`${path}?lang=hi`)).toContain('<html lang="hi">');
});

test("a page follows the browser's language", async () => {
  const { text } = await anonymous()
    .get('/terms')
    .set('Accept-Language', 'hi-IN,hi;q=0.9,en;q=0.8');

  expect(text).toContain('<h1>शर्तें</h1>');
});

test('an unknown language gets English', async () => {
  expect(await read('/terms?lang=fr')).toContain('<h1>Terms</h1>');
});

test.each(['/', `/invite/${randomUUID()}`])('%s links to both stores', async path => {
  const page = await read(path);

  expect(page).toContain(`href="${SAMPLE_OPERATOR.PLAY_STORE_URL}"`);
  expect(page).toContain(`href="${SAMPLE_OPERATOR.APP_STORE_URL}"`);
});

test('Help names the grievance officer', async () => {
  expect(await read('/help')).toContain(SAMPLE_OPERATOR.GRIEVANCE_OFFICER);
});

test("the operator's name stays text", async () => {
  expect(await read('/terms')).toContain('Chai &amp; &lt;Code&gt;');
});

test('the privacy page says all that the app says is stored', async () => {
  const page = await read('/privacy');

  for (const name of WHAT_IS_STORED.flatMap(group => group.facts)) {
    expect(page).toContain(escapeHtml(FACTS.en[name].text));
  }
});

describe('deleting an account from a browser', () => {
  const submit = (path, fields) => anonymous().post(path).type('form').send(fields);

  async function askForCode(identifier) {
    await submit('/delete-account', { identifier }).expect(200);

    return /\d{6}/.exec(server.inbox.items[0].text)[0];
  }

  test('takes the right code', async () => {
    const { identifier, http } = await aMember();
    const code = await askForCode(identifier);

    const { text } = await submit('/delete-account/confirm', { identifier, code });

    expect(text).toContain('Your account has been deleted');
    expect((await http.get('/me')).status).toBe(401);
  });

  test('refuses a wrong code, and keeps the account', async () => {
    const { identifier, http } = await aMember();
    const code = (await askForCode(identifier)) === '000000' ? '111111' : '000000';

    const { text } = await submit('/delete-account/confirm', { identifier, code }).expect(400);

    expect(text).toContain(escapeHtml("That code isn't right"));
    expect((await http.get('/me')).status).toBe(200);
  });

  test('says that there is no account only after the code', async () => {
    const identifier = aPhoneNumber();
    const code = await askForCode(identifier);

    const { text } = await submit('/delete-account/confirm', { identifier, code });

    expect(text).toContain('There is nothing to delete');
  });

  test('keeps a mistyped number in its field, as text', async () => {
    const { text } = await submit('/delete-account', { identifier: '98"><b>' }).expect(400);

    expect(text).toContain('value="98&quot;&gt;&lt;b&gt;"');
  });

  test('words an error in Hindi', async () => {
    const { text } = await submit('/delete-account?lang=hi', { identifier: 'asha@' });

    expect(text).toContain('सही ईमेल पता डालें।');
  });
});
