import { aGroup } from './groups';

/** `aGroup`, with a connected `phone` on each of the three and shorthand for what they do. */
export async function aLivelyGroup() {
  const scene = await aGroup();
  const { asha, bilal, chitra, group } = scene;
  const path = `/conversations/${group.id}`;
  for (const member of [asha, bilal, chitra]) member.phone = await member.connect();

  const balancesSeenBy = async member => (await member.http.get(`${path}/balances`)).body;

  return {
    ...scene,
    path,
    balancesSeenBy,
    send: (member, card, fields?) => member.phone.send(group, null, { card, ...fields }),
    respond: (member, { id }, change) =>
      member.phone.ask('message.respond', { message_id: id, ...change }),
    close: (member, { id }) => member.phone.ask('message.close', { message_id: id }),
    remove: (member, { id }, scope) =>
      member.phone.ask('message.delete', { message_id: id, scope }),
    cancel: (member, { id }) => member.http.delete(`${path}/ledger/${id}`),

    /** Asha's, Bilal's and Chitra's balances in rupees, as one member sees them. */
    async rupees(viewer = asha) {
      const { items } = await balancesSeenBy(viewer);

      return [asha, bilal, chitra].map(
        ({ id }) => (items.find(item => item.profile_id === id)?.paise ?? 0) / 100,
      );
    },
  };
}
