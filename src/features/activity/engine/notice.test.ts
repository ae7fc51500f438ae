import { aDevice } from '@test/device';
import { anI18n } from '@test/render';

import { activityNotice } from './notice';

const { t } = anI18n(aDevice());

test('one notification tells of everything, mentions first', () => {
  const groups = [
    { kind: 'like', name: 'Bilal', others: 2 },
    { kind: 'mention', name: 'Chitra', others: 0 },
  ];

  expect(activityNotice({ groups }, t).body).toBe(
    'Chitra mentioned you · Bilal and 2 others liked what you posted',
  );
});

test('a kind from a newer server makes no notification', () => {
  expect(activityNotice({ groups: [{ kind: 'poke', name: 'Bilal', others: 0 }] }, t)).toBeNull();
});
