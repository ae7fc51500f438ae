import { aMessage, ME } from '@test/builders';

import { allowedActions } from './messageActions';

function actionsFor(fields, minutesOld = 0) {
  return allowedActions(aMessage(fields), {
    memberId: ME.id,
    isGroup: false,
    now: Date.now() + minutesOld * 60_000,
  });
}

test.each([
  ['edit', 15, 16],
  ['deleteForEveryone', 24 * 60, 24 * 60 + 1],
])('%s is offered at %i minutes and not at %i', (action, inTime, late) => {
  expect(actionsFor({ sender_id: ME.id }, inTime)).toContain(action);
  expect(actionsFor({ sender_id: ME.id }, late)).not.toContain(action);
});

test.each(['edit', 'deleteForEveryone'])("%s is not offered on another's message", action => {
  expect(actionsFor({})).not.toContain(action);
});

test('a deleted message can only be deleted for me', () => {
  expect(actionsFor({ sender_id: ME.id, deleted_for_all: true })).toEqual(['deleteForMe']);
});
