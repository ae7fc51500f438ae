import { placesAfter } from './chat';

const aGroupOf = (ids, places?) => ({
  kind: 'group',
  members: ids.map(profile_id => ({ profile_id })),
  places,
});

test('a newcomer to a group takes the place that someone has left', () => {
  const held = aGroupOf(['asha', 'chitra'], ['asha', 'bilal', 'chitra']);

  const places = placesAfter(held, aGroupOf(['asha', 'chitra', 'dev', 'esha']));

  expect(places).toEqual(['asha', 'dev', 'chitra', 'esha']);
});

test('a group that was saved without places keeps the order of its members', () => {
  const places = placesAfter(aGroupOf(['asha', 'bilal', 'chitra']), aGroupOf(['asha', 'chitra']));

  expect(places).toEqual(['asha', 'bilal', 'chitra']);
});
