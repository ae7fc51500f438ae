import { aFriendOf, aMember } from './builders';

export function startGroup(admin, others, title = 'Goa Plan') {
  return admin.http
    .post('/conversations')
    .send({ kind: 'group', title, member_ids: others.map(other => other.id) });
}

/** Asha's group with two of her friends, who are strangers to each other. */
export async function aGroup() {
  const asha = await aMember();
  const [bilal, chitra] = [await aFriendOf(asha), await aFriendOf(asha)];
  const { body: group } = await startGroup(asha, [bilal, chitra]).expect(200);

  return {
    asha,
    bilal,
    chitra,
    group,
    pathTo: member => `/conversations/${group.id}/members/${member.id}`,
  };
}
