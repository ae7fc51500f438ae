import { splitEvenly } from '@tapri/contract';

export const RIDE = {
  kind: 'ride',
  drop: { name: 'Church Street', lat: 12.975, lng: 77.604 },
  vehicle: 'auto',
  fare_min: 110,
  fare_max: 130,
  trip_min: 22,
};

export const PRICE = {
  kind: 'price',
  title: 'Earbuds',
  store: 'Croma',
  price_inr: 1199,
  checked_at: '2026-01-07T10:00:00.000Z',
};

/** ₹250 between these people. */
export function aSplit(people, fields = {}) {
  const shares = splitEvenly(
    25_000,
    people.map(person => person.id),
  );

  return { kind: 'split', title: 'Auto', upi_id: 'asha@okbank', shares, ...fields };
}

export function aPayment(from, to, paise) {
  return { kind: 'payment', from: from.id, to: to.id, paise };
}

export function aPoll(fields = {}) {
  const options = ['Lonavala', 'Alibaug', 'Matheran'];

  return { kind: 'poll', question: 'Where this weekend?', options, multiple: false, ...fields };
}

export function aPlan(minutesAhead, fields = {}) {
  const starts_at = new Date(Date.now() + minutesAhead * 60_000).toISOString();

  return { kind: 'plan', title: 'Movie night', starts_at, ...fields };
}
