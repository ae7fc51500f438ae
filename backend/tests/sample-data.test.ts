import { loadSampleDataOnce } from '../dev/sample';
import { CHAT_SCRIPTS } from '../dev/sample/chatScripts';
import { TEST_LOGINS } from '../dev/testLogins';
import { itemsOf, signIn } from './support/builders';
import { httpWith } from './support/clients';
import { server, withServer } from './support/server';

withServer({ prepare: loadSampleDataOnce });

async function signInAsAarav() {
  const { token } = await signIn(TEST_LOGINS.aarav.identifier);

  return { http: httpWith(token) };
}

test('the first sample member has each of the scripted groups', async () => {
  const chats = await itemsOf(await signInAsAarav(), '/conversations');

  expect(chats.flatMap(chat => chat.title ?? []).sort()).toEqual(
    ['B Wing', ...CHAT_SCRIPTS.flatMap(script => script.title ?? [])].sort(),
  );
});

test.each(['moment', 'clip'])("a sample %s's file can be fetched", async kind => {
  const aarav = await signInAsAarav();
  const [file] = (await itemsOf(aarav, `/posts?kind=${kind}`)).flatMap(post => post.media);

  const { headers } = await aarav.http.get(file.url);

  expect(Number(headers['content-length'])).toBe(file.size_bytes);
});

test('a second start adds nothing', async () => {
  const aarav = await signInAsAarav();
  const before = await itemsOf(aarav, '/conversations');

  await loadSampleDataOnce(server);

  expect(await itemsOf(aarav, '/conversations')).toEqual(before);
});

test('the first sample member has two plans and a poll to answer', async () => {
  const open = await itemsOf(await signInAsAarav(), '/open-cards');

  expect(open.map(({ card }) => card.kind)).toEqual(['plan', 'plan', 'poll']);
});
