import { completeMention, handlesIn, mentionBeingTyped, splitAtMentions } from './mentions';

const MEERA = { handle: 'meera' };

test('a mention is found however it is capitalised', () => {
  expect(splitAtMentions('ask @Meera now', [MEERA])).toEqual(['ask ', MEERA, ' now']);
});

test('the dots that end a sentence stay in the text', () => {
  expect(splitAtMentions('ask @meera...', [MEERA])).toEqual(['ask ', MEERA, '...']);
});

test('a handle that ends in a dot wins over the same one without it', () => {
  const dotted = { handle: 'meera.' };

  expect(splitAtMentions('@meera.', [MEERA, dotted])).toEqual([dotted]);
});

test('a longer handle does not mention the owner of its start', () => {
  expect(splitAtMentions('@meera.iyer', [MEERA])).toEqual(['@meera.iyer']);
});

test.each(['kabir@meera.in', 'https://example.com/@meera'])('%s mentions nobody', text => {
  expect(handlesIn(text)).toEqual([]);
});

test('a name in any script can be typed after the @', () => {
  expect(mentionBeingTyped('देखो @रोह', 9)).toBe('रोह');
});

test('completing a mention keeps the words after the caret', () => {
  expect(completeMention('hi @me see this', 6, 'meera')).toBe('hi @meera see this');
});
