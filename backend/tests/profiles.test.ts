import { aHandle, aMember, aNewcomer, itemsOf, twoFriends } from './support/builders';
import { withServer } from './support/server';

withServer();

async function setUpProfile(fields) {
  const { http } = await aNewcomer();

  return http
    .post('/me')
    .send({ display_name: 'Asha Rao', handle: aHandle(), birth_date: '2005-03-09', ...fields });
}

describe('setting up a profile', () => {
  test('tidies the name and the handle', async () => {
    const { body } = await setUpProfile({ display_name: '  Asha   Rao ', handle: ' @Asha.Rao' });

    expect(body).toMatchObject({ display_name: 'Asha Rao', handle: 'asha.rao' });
  });

  test('refuses a handle that is taken in another letter case', async () => {
    await aMember({ handle: 'taken' });

    const { body } = await setUpProfile({ handle: 'TAKEN' });

    expect(body.error.fields).toEqual({ handle: 'handle_taken' });
  });

  test('refuses someone under 13', async () => {
    const { body } = await setUpProfile({ birth_date: `${new Date().getFullYear() - 11}-01-01` });

    expect(body.error.fields).toEqual({ birth_date: 'too_young' });
  });

  test('ignores a role that the member asks for', async () => {
    const { body } = await setUpProfile({ role: 'moderator' });

    expect(body.role).toBe('member');
  });

  test('happens once', async () => {
    const { http, handle, birth_date } = await aMember();

    const { body } = await http.post('/me').send({ display_name: 'Again', handle, birth_date });

    expect(body.error.code).toBe('profile_exists');
  });

  test('comes before anything else', async () => {
    const { http } = await aNewcomer();

    expect((await http.get('/conversations')).body.error.code).toBe('profile_required');
  });

  test.each([
    ['in.use', false],
    ['not.in.use', true],
  ])('can check the handle %s first', async (handle, available) => {
    await setUpProfile({ handle: 'in.use' });
    const { http } = await aNewcomer();

    expect((await http.get('/handle-status').query({ handle })).body).toEqual({ available });
  });
});

test('a change to a profile leaves its other fields alone', async () => {
  const asha = await aMember();

  const { body } = await asha.http.patch('/me').send({ display_name: 'Asha R' });

  expect(body).toMatchObject({ display_name: 'Asha R', handle: asha.handle });
});

test("another member's profile holds only the public fields", async () => {
  const [asha, bilal] = [await aMember(), await aMember()];
  const { id, handle, display_name } = bilal;

  const { body } = await asha.http.get(`/profiles/${id}`);

  expect(body).toEqual({ id, handle, display_name, avatar_url: null, last_seen: null, bio: '' });
});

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
  const asha = await aMember();

  expect((await asha.http.patch('/me').send({ bio: '👨‍👩‍👧'.repeat(length) })).status).toBe(status);
});

describe('searching by handle', () => {
  test('matches the start of a handle, however it is typed', async () => {
    const [asha, bilal] = [await aMember(), await aMember({ handle: 'bilal_k' })];

    expect(await itemsOf(asha, '/profiles?q=%20@BIL')).toMatchObject([{ id: bilal.id }]);
  });

  test('reads a percent sign as text', async () => {
    const [asha] = [await aMember(), await aMember()];

    expect(await itemsOf(asha, '/profiles?q=%25')).toEqual([]);
  });
});

describe('matching contacts', () => {
  test('finds a member by a number as an address book holds it', async () => {
    const [asha, bilal] = [await aMember(), await aMember({ identifier: '+919812345678' })];

    const { body } = await asha.http
      .post('/contacts/match')
      .send({ numbers: ['098123-45678', '121'] });

    expect(body.items).toMatchObject([{ id: bilal.id }]);
  });

  test('skips a member who turned off "find me by my number"', async () => {
    const [asha, bilal] = [await aMember(), await aMember({ findable_by_number: false })];

    const { body } = await asha.http.post('/contacts/match').send({ numbers: [bilal.identifier] });

    expect(body.items).toEqual([]);
  });
});

test('a friend hears of a new name, also without a chat', async () => {
  const { asha, bilal } = await twoFriends();
  const phone = await bilal.connect();

  await asha.http.patch('/me').send({ display_name: 'Asha R' });

  expect(await phone.received('profile.changed')).toEqual([{ profile_id: asha.id }]);
});
