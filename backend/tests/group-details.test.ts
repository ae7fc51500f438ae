import { aMember, historyOf, itemsOf } from './support/builders';
import { aGroup, startGroup } from './support/groups';
import { anUploadedPhoto } from './support/posts';
import { withServer } from './support/server';

withServer();

const change = (admin, group, fields) =>
  admin.http.patch(`/conversations/${group.id}`).send(fields);

test('a group can start with only its creator', async () => {
  const { body } = await startGroup(await aMember(), []).expect(200);

  expect(body.members).toMatchObject([{ role: 'admin' }]);
});

test('members see a new description, and a line that says so', async () => {
  const { asha, bilal, group } = await aGroup();

  await change(asha, group, { description: ' Second floor ' }).expect(200);

  expect(await itemsOf(bilal, '/conversations')).toMatchObject([
    { description: 'Second floor', last_message: { notice: { kind: 'described' } } },
  ]);
});

test('a description of 501 characters is refused', async () => {
  const { asha, group } = await aGroup();

  const { body } = await change(asha, group, { description: 'a'.repeat(501) });

  expect(body.error.fields).toEqual({ description: 'description_too_long' });
});

test("only members can fetch a group's photo", async () => {
  const { asha, bilal, group } = await aGroup();
  const stranger = await aMember();

  const { body } = await change(asha, group, { avatar_id: (await anUploadedPhoto(asha)).id });

  expect((await bilal.http.get(body.avatar_url)).status).toBe(200);
  expect((await stranger.http.get(body.avatar_url)).status).toBe(404);
});

test("somebody else's file cannot become the photo", async () => {
  const { asha, bilal, group } = await aGroup();

  const { status } = await change(asha, group, { avatar_id: (await anUploadedPhoto(bilal)).id });

  expect(status).toBe(404);
});

test('a line says who took over from the last admin', async () => {
  const { asha, bilal, group, pathTo } = await aGroup();

  await asha.http.delete(pathTo(asha));

  const [{ members }] = await itemsOf(bilal, '/conversations');
  const { profile_id } = members.find(member => member.role === 'admin');
  expect((await historyOf(bilal, group)).at(-1).notice).toEqual({ kind: 'succeeded', profile_id });
});
