import { aPerson, BILAL, ME } from '@test/builders';
import { aPost } from '@test/posts';

import { placeOf, toRings } from './rings';

const CHITRA = aPerson('Chitra Nair');

test("the member's own ring comes first, then unseen ones", () => {
  const updates = [aPost({ viewed: true }), aPost({ author: CHITRA }), aPost({ author: ME })];

  expect(toRings(updates, ME.id).map(ring => ring.author)).toEqual([ME, CHITRA, BILAL]);
});

test('a ring starts at its oldest unseen Update', () => {
  const updates = [aPost(), aPost(), aPost({ viewed: true })];

  expect(toRings(updates, ME.id)[0].start).toBe(updates[1]);
});

test('the end of a ring leads to what is unseen in the next', () => {
  const updates = [aPost({ author: CHITRA }), aPost(), aPost({ viewed: true })];

  expect(placeOf(toRings(updates, ME.id), updates[0].id).next).toBe(updates[1]);
});
