import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { aMember } from './support/builders';
import { aFeed, importFeed, searchFor } from './support/feeds';
import { withServer } from './support/server';

withServer();

const EARBUDS = 'boAt Wireless Earbuds';
const IPHONE = 'Apple iPhone 15 (128 GB)';
const POWER_BANK = 'Power Bank 10,000 mAh';

beforeAll(() =>
  importFeed(
    'Bazaar',
    aFeed(
      [EARBUDS],
      [IPHONE],
      [POWER_BANK],
      ['Apple iPhone 14 (128 GB)'],
      ['Double Door Refrigerator'],
      ['Redmi 15 Phone'],
      ['Nescafé Classic 200 g'],
      ["Men's Rain Coat"],
      ['बासमती चावल'],
    ),
  ),
);

async function titlesFor(words: string) {
  return (await searchFor(words)).map(result => result.title);
}

test.each([
  ['  EARBUDS,  wireless ', EARBUDS],
  ['wirless erbuds', EARBUDS],
  ['baot', EARBUDS],
  ['ear buds', EARBUDS],
  ['ear bud', EARBUDS],
  ['buy best earbuds online', EARBUDS],
  ['wireless e', EARBUDS],
  ['iphone 15 price in India', IPHONE],
  ['iphone १५', IPHONE],
  ['ipohne 15', IPHONE],
  ['ipone 15', IPHONE],
  ['iphone15 128gb', IPHONE],
  ['powerbank 10000mah', POWER_BANK],
  ['power banks', POWER_BANK],
  ['refridgerater', 'Double Door Refrigerator'],
  ['nescafe', 'Nescafé Classic 200 g'],
  ['classic 200gms', 'Nescafé Classic 200 g'],
  ['coat for men', "Men's Rain Coat"],
  ['चावल', 'बासमती चावल'],
])('"%s" finds only %s', async (words, title) => {
  expect(await titlesFor(words)).toEqual([title]);
});

test('a word that is spelt right does not bring up its look-alikes', async () => {
  expect(await titlesFor('boat')).toEqual([EARBUDS]);
});

test.each(['iphone 16', 'xylophone', '', '%', "') | !(:* \\", '🎧'])(
  '"%s" finds an empty list',
  async words => {
    expect(await searchFor(words)).toEqual([]);
  },
);

test("a seller's own typo comes first and does not hide the right spelling", async () => {
  await importFeed('Keys', aFeed(['Keybord stand'], ...range(60).map(n => [`Keyboard ${n}`])));

  const [first, second] = await titlesFor('keybord');

  expect([first, second]).toEqual(['Keybord stand', expect.stringContaining('Keyboard')]);
});

test('offers with one barcode are one product, cheapest first', async () => {
  await importFeed('Dear', aFeed(['Steel Kettle', 900, '012345678905']));
  await importFeed('Cheap', aFeed(['Water boiler, steel', 700, '12345678905']));

  expect(await searchFor('kettle')).toMatchObject([
    { store: 'Cheap', price_inr: 700, product_title: 'Steel Kettle' },
    { store: 'Dear', price_inr: 900, product_title: 'Steel Kettle' },
  ]);
});

test('an offer without a barcode joins the product with its title', async () => {
  await importFeed('Dear', aFeed(['Desk Lamp, 9W', 900, '8901234567890']));
  await importFeed('Cheap', aFeed(['desk lamp (9 W)', 700]));

  const [one, other] = await searchFor('lamp');

  expect(one.product_id).toBe(other.product_id);
});

test('a plus sign makes another product', async () => {
  await importFeed('Dear', aFeed(['Galaxy S24+']));
  await importFeed('Cheap', aFeed(['Galaxy S24']));

  const [one, other] = await searchFor('galaxy');

  expect(one.product_id).not.toBe(other.product_id);
});

test('a store that lists a product twice shows its lower price', async () => {
  await importFeed('Dear', aFeed(['Yoga Mat', 500], ['Yoga Mat', 450]));

  expect(await searchFor('yoga')).toMatchObject([{ price_inr: 450 }]);
});

test('a search of over 100 characters is refused', async () => {
  const asha = await aMember();

  const response = await asha.http.get(`/prices?q=${'a'.repeat(101)}`);

  expect(response.status).toBe(400);
});

test('a member cannot change a price', async () => {
  const asha = await aMember();

  await expect(asha.query(sql`update offers set price_inr = 1`)).rejects.toThrow('denied');
});
