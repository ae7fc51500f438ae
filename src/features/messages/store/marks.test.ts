import { aConversation, aMessage, aPerson, BILAL, ME } from '@test/builders';

import { tickOf } from './marks';

const message = aMessage({ sender_id: ME.id });
const DELIVERED = { last_delivered_at: message.sent_at };
const READ = { ...DELIVERED, last_read_at: message.sent_at };

test.each([
  ['sent', 'one member lacks it', {}],
  ['delivered', 'one member has not read it', DELIVERED],
  ['read', 'all have read it', READ],
  ['read', 'only someone who joined later has not', { joined_at: '2999-01-01T00:00:00.000Z' }],
])("a group message's tick is %s when %s", (tick, _situation, chitra) => {
  const { members } = aConversation([ME, BILAL, aPerson('Chitra Nair')]);
  Object.assign(members[1], READ);
  Object.assign(members[2], chitra);

  expect(tickOf(message, members)).toBe(tick);
});
