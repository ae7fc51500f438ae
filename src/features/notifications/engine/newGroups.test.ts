import { BILAL, LONG_AGO, ME } from '@test/builders';
import { settle } from '@test/chatEngine';
import { aPocketedPhone } from '@test/pocketedPhone';

/** What the shade shows once the phone finds a group that it did not have. */
async function shownForNewGroup({ by, joinedAt = new Date().toISOString() }) {
  const { server, shown } = await aPocketedPhone();
  const group = server.addChat(BILAL, { kind: 'group', title: 'Goa Plan' });

  group.conversation.members[0].joined_at = joinedAt;
  group.write(by, null, { notice: { kind: 'added', profile_id: ME.id } });
  await settle(200);
  return shown();
}

test('being added to a group is announced', async () => {
  expect(await shownForNewGroup({ by: BILAL })).toMatchObject([
    { title: 'Goa Plan', body: 'Bilal Khan added you to the group' },
  ]);
});

test("a group of the member's own making is not", async () => {
  expect(await shownForNewGroup({ by: ME })).toEqual([]);
});

test('a group from before this phone signed in is not', async () => {
  expect(await shownForNewGroup({ by: BILAL, joinedAt: LONG_AGO })).toEqual([]);
});
