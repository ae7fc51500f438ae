import { randomUUID } from 'node:crypto';

import { aMember } from './support/builders';
import { anonymous } from './support/clients';
import { withServer } from './support/server';

withServer();

async function pageFor(id) {
  const { text } = await anonymous().get(`/invite/${id}`).expect(200);

  return text;
}

test("an invite's page leads into the app without sign-in", async () => {
  const { id } = await aMember();

  expect(await pageFor(id)).toContain(`href="tapri://invite/${id}"`);
});

test('the page is the same for a member and for nobody', async () => {
  const [{ id }, nobody] = [await aMember(), randomUUID()];

  expect((await pageFor(id)).replace(id, nobody)).toBe(await pageFor(nobody));
});

test('a link that was cut short is explained', async () => {
  const { text } = await anonymous().get('/invite/3f2a').expect(404);

  expect(text).toContain('This link is incomplete');
});

test('a damaged link is never repeated in the page', async () => {
  const { text } = await anonymous().get(`/invite/${encodeURIComponent('"><b>damaged')}`);

  expect(text).not.toContain('damaged');
});
