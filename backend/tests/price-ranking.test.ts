import { pricesCommand } from '../src/cli/prices.command';
import { aMember } from './support/builders';
import { runCommand } from './support/cli';
import { aFeed, importFeed, searchFor } from './support/feeds';
import { withServer } from './support/server';

withServer();

const NOVA = 'Acme Nova 5 5G (Sea Blue, 8GB RAM, 128GB Storage) | 50MP Camera | Without Charger';
const ULTRA = 'Acme Ultra 9 (Black, 256 GB)';
const COVER = 'Nova 5 Mobile Cover';
const BUDS = 'Acme Air 2 TWS Earbuds with up to 40 hours of play';
const CAMERA =
  'Zenith Z50 Mirrorless Camera with 16-50 mm and 50-250 mm Lenses, a Bag and a Memory Card';
const CHARGER =
  'Zenith 45W Fast Charger with Two Ports, Foldable Pins and a Braided Cable of Two Metres';

beforeEach(() =>
  importFeed(
    'Bazaar',
    aFeed([NOVA, 19_999], [ULTRA, 60_000], [COVER, 199], [BUDS], [CAMERA, 90_000], [CHARGER]),
  ),
);

async function titlesFor(words: string) {
  return (await searchFor(words)).map(result => result.title);
}

async function isCatalogueEmpty() {
  return (await (await aMember()).http.get('/prices?q=xylophone')).body.is_catalogue_empty;
}

test.each([
  'mobile under 20000',
  'best phones below ₹20,000',
  'smartphone under Rs. 20k',
  '20000 se kam mobile',
  '20000 से कम मोबाइल',
])('"%s" finds the phone within that price, and then its cover', async words => {
  expect(await titlesFor(words)).toEqual([NOVA, COVER]);
});

test.each(['phone above 20k', 'phone between 50000 and 1 lakh', 'phone between 50-70k'])(
  '"%s" finds the dearer phone',
  async words => {
    expect(await titlesFor(words)).toEqual([ULTRA]);
  },
);

test('a range that starts in rupees may end in thousands', async () => {
  expect(await titlesFor('mobile between 100 and 20k')).toEqual([NOVA, COVER]);
});

test('a price alone finds all that is within it', async () => {
  expect(await titlesFor('under 500')).toEqual([COVER]);
});

test.each([
  ['nova 5', NOVA],
  ['nova 5 case', COVER],
  ['earphones', BUDS],
  ['earbuds up to 40 hours', BUDS],
  ['camera', CAMERA],
  ['charger', CHARGER],
])('"%s" finds first: %s', async (words, title) => {
  expect((await titlesFor(words))[0]).toBe(title);
});

test('each offer of one product has its own colour', async () => {
  await importFeed('Mart', aFeed(['Ultra 9 (Coal Grey, 256 GB)', 59_000]));
  const offers = await searchFor('ultra 9');
  await runCommand(pricesCommand, 'remove', 'Mart');

  expect(offers).toMatchObject([
    { product_title: 'Acme Ultra 9 (256 GB)', colour: 'Coal Grey' },
    { product_title: 'Acme Ultra 9 (256 GB)', colour: 'Black' },
  ]);
});

test('a search that finds nothing does not call the catalogue empty', async () => {
  expect(await isCatalogueEmpty()).toBe(false);
});

test('an empty catalogue says so', async () => {
  await runCommand(pricesCommand, 'remove', 'Bazaar');

  expect(await isCatalogueEmpty()).toBe(true);
});
