import { createMessageEngine } from '@features/messages';
import { BILAL, LONG_AGO, ME } from '@test/builders';
import { settle } from '@test/chatEngine';
import { aPocketedPhone } from '@test/pocketedPhone';

/** A phone that has just found a group that it did not have. */
async function aPhoneWithNewGroup({ by = BILAL, joinedAt = new Date().toISOString() } = {}) {
  const phone = await aPocketedPhone();
  const group = phone.server.addChat(BILAL, { kind: 'group', title: 'Goa Plan' });

  group.conversation.members[0].joined_at = joinedAt;
  const added = group.write(by, null, { notice: { kind: 'added', profile_id: ME.id } });
  await settle(200);
  return { ...phone, group, added };
}

test('being added to a group is announced', async () => {
  const { shown } = await aPhoneWithNewGroup();

  expect(shown()).toMatchObject([{ title: 'Goa Plan', body: 'Bilal Khan added you to the group' }]);
});

test("a group of the member's own making is not", async () => {
  const { shown } = await aPhoneWithNewGroup({ by: ME });

  expect(shown()).toEqual([]);
});

test('a group from before this phone signed in is not', async () => {
  const { shown } = await aPhoneWithNewGroup({ joinedAt: LONG_AGO });

  expect(shown()).toEqual([]);
});

test("the group's first message takes the announcement's place", async () => {
  const { group, shown } = await aPhoneWithNewGroup();

  group.write(BILAL, 'welcome');
  await settle(200);

  expect(shown()).toMatchObject([{ body: 'Bilal Khan: welcome' }]);
});

test('the announcement goes once the group is read on another phone', async () => {
  const { group, added, shown } = await aPhoneWithNewGroup();

  group.read(ME, added);
  await settle(200);

  expect(shown()).toEqual([]);
});

test('the announcement goes when the member is removed', async () => {
  const { app, server, group, shown } = await aPhoneWithNewGroup();
  const answer = server.routes['POST /catch-up']({ revisions: { [group.id]: 1 } });
  server.routes['POST /catch-up'] = { ...answer, removed_ids: [group.id] };

  await app.account.store.getState().session.engineOf(createMessageEngine).catchUp.run();
  await settle();

  expect(shown()).toEqual([]);
});
