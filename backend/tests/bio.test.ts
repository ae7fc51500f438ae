import { twoFriends } from './support/builders';
import { withServer } from './support/server';

withServer();

test('others read a bio as one paragraph', async () => {
  const { asha, bilal } = await twoFriends();

  await asha.http.patch('/me').send({ bio: ' Chai first.\n\n\nCOEP ' });

  expect((await bilal.http.get(`/profiles/${asha.id}`)).body.bio).toBe('Chai first. COEP');
});

test('a bio does not cross a block', async () => {
  const { asha, bilal } = await twoFriends();
  await asha.http.patch('/me').send({ bio: 'Chai first' });

  await asha.http.put(`/blocks/${bilal.id}`);

  expect((await bilal.http.get(`/profiles/${asha.id}`)).body.bio).toBe('');
});

test.each([
  [120, 200],
  [121, 400],
])('a bio of %i family emoji gets %i', async (length, status) => {
  const { asha } = await twoFriends();

  expect((await asha.http.patch('/me').send({ bio: '👨‍👩‍👧'.repeat(length) })).status).toBe(status);
});
