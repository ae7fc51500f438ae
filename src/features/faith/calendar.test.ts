import { range } from 'es-toolkit';

import { verseFor } from './calendar';

const VERSES = ['sikh', 'jain', 'hindu'].flatMap(tradition =>
  range(14).map(index => ({ tradition, reference: `${tradition} ${index}`, text: '' })),
);

test("the verse holds from the phone's midnight to the next", () => {
  const [early, late] = [new Date(2027, 0, 7, 0, 1), new Date(2027, 0, 7, 23, 59)];

  expect(verseFor(early, VERSES, ['sikh']).reference).toBe(
    verseFor(late, VERSES, ['sikh']).reference,
  );
});

test('two traditions show all their verses before any repeats', () => {
  const shown = range(28).map(day =>
    verseFor(new Date(2027, 0, 1 + day), VERSES, ['sikh', 'jain']),
  );

  expect(new Set(shown)).toEqual(new Set(VERSES.slice(0, 28)));
});
