import { aFriendOf, aMember, itemsOf } from './support/builders';
import { startGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

const FOURTEEN = { birth_date: `${new Date().getFullYear() - 14}-01-01` };

async function finds(seeker, member, typed = member.handle.slice(0, -1)) {
  const found = await itemsOf(seeker, `/profiles?q=${typed}`);

  return found.some(({ id }) => id === member.id);
}

describe('a member under 18', () => {
  test('is not found by an adult stranger from part of a handle', async () => {
    expect(await finds(await aMember(), await aMember(FOURTEEN))).toBe(false);
  });

  test('is found by the exact handle', async () => {
    const child = await aMember(FOURTEEN);

    expect(await finds(await aMember(), child, `@${child.handle.toUpperCase()}`)).toBe(true);
  });

  test('is found from contacts', async () => {
    const [adult, child] = [await aMember(), await aMember(FOURTEEN)];

    const { body } = await adult.http.post('/contacts/match').send({ numbers: [child.identifier] });

    expect(body.items).toMatchObject([{ id: child.id }]);
  });

  test('is found by a friend', async () => {
    const child = await aMember(FOURTEEN);

    expect(await finds(await aFriendOf(child), child)).toBe(true);
  });

  test('is found by someone in the same group', async () => {
    const admin = await aMember();
    const [adult, child] = [await aFriendOf(admin), await aFriendOf(admin, FOURTEEN)];
    await startGroup(admin, [adult, child]);

    expect(await finds(adult, child)).toBe(true);
  });

  test('is found by another member under 18', async () => {
    expect(await finds(await aMember(FOURTEEN), await aMember(FOURTEEN))).toBe(true);
  });

  test('is shown no crypto apps', async () => {
    const launchers = await itemsOf(await aMember(FOURTEEN), '/investing/launchers');

    expect(new Set(launchers.map(({ category }) => category))).toEqual(new Set(['stocks']));
  });
});

describe('a birth date', () => {
  test('cannot be changed by its member', async () => {
    const { body } = await (await aMember()).http.patch('/me').send(FOURTEEN);

    expect(body.error.code).toBe('birth_date_fixed');
  });

  test('may be sent again unchanged', async () => {
    const { http, birth_date } = await aMember();

    expect((await http.patch('/me').send({ birth_date, display_name: 'Asha' })).status).toBe(200);
  });
});
