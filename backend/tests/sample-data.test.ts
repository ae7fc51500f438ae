import { loadSampleDataOnce } from '../dev/sample';
import { TEST_LOGINS } from '../dev/testLogins';
import { itemsOf, signIn } from './support/builders';
import { httpWith } from './support/clients';
import { server, withServer } from './support/server';

withServer({ prepare: loadSampleDataOnce });

async function signInAsAarav() {
  const { token } = await signIn(TEST_LOGINS.aarav.identifier);

  return { http: httpWith(token) };
}

test.each(['/conversations', '/posts?kind=moment', '/posts?kind=clip', '/prices?q=earbuds'])(
  'the first sample member finds something at %s',
  async path => {
    expect(await itemsOf(await signInAsAarav(), path)).not.toEqual([]);
  },
);

test('a second start adds nothing', async () => {
  const aarav = await signInAsAarav();
  const before = await itemsOf(aarav, '/conversations');

  await loadSampleDataOnce(server);

  expect(await itemsOf(aarav, '/conversations')).toEqual(before);
});
