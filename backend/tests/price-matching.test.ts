import { colourIn } from '../src/modules/prices/matching/details';
import { groupIntoProducts } from '../src/modules/prices/matching/products';
import { wordsOf } from '../src/modules/prices/words';

const LONG = 'Acme Nova 5 5G (Sea Blue, 8GB RAM, 128GB Storage) | 50MP Camera | with No Cost EMI';
const PLAIN = 'ACME Nova 5 5G (8GB RAM, 128GB, Sea Blue)';
const BARE = 'Nova 5 (Coal Black, 128 GB)';

/** Each listing is a title, or a title and its other fields, from a store of its own. */
function productsOf(...listings) {
  const offers = listings.map((listing, id) => {
    const [title, fields] = [listing].flat();
    const words = wordsOf(title).join(' ');

    return { id, store: `Store ${id}`, title, words, gtin: null, price_inr: 20_000, ...fields };
  });

  return groupIntoProducts(offers);
}

test("three stores' titles for one phone are one product, named without a colour", () => {
  expect(productsOf(LONG, PLAIN, BARE)).toMatchObject([
    { title: 'Acme Nova 5 5G (8 GB RAM, 128 GB)', store_count: 3 },
  ]);
});

test.each([
  'Acme Nova5 5G 128 GB, 8 GB RAM, Green, Mobile Phone',
  'Acme Nova 5 5G Sea Blue 8GB RAM 128GB ROM',
  'Acme Nova 5 5G AI Smartphone (Black, 8+128GB) | Up to 16GB RAM, expandable to 1TB',
  'Acme Nova 5 5G with 45W Charger In-The-Box (Black, 128 GB)',
])('"%s" is the same phone', title => {
  expect(productsOf(PLAIN, title)).toHaveLength(1);
});

test.each([
  'Acme Nova 5 5G (8GB RAM, 256GB, Sea Blue)',
  'Acme Nova 5 5G (6GB RAM, 128GB, Sea Blue)',
  'Acme Nova 5 4G (8GB RAM, 128GB, Sea Blue)',
  'Acme Nova 5 Pro 5G (8GB RAM, 128GB, Sea Blue)',
  'Acme Nova 5 5G Pro Blue 8GB RAM 128GB',
  'Acme Nova 5+ 5G (8GB RAM, 128GB, Sea Blue)',
  'Acme Nova 5 128 GB Plus: 5G Mobile Phone',
  'Acme Nova 5s 5G (8GB RAM, 128GB, Sea Blue)',
  'Zenith Nova 5 5G (8GB RAM, 128GB, Sea Blue)',
  'Acme Nova 5 5G - Locked with Airtel Prepaid (8GB RAM, 128GB)',
  `(Renewed) ${PLAIN}`,
  `${PLAIN} (Refurbished)`,
  `Case for ${PLAIN}`,
  `${PLAIN} Back Cover`,
])('"%s" is another product', title => {
  expect(productsOf(PLAIN, title)).toHaveLength(2);
});

test.each([
  ['two sizes of RAM', 'Acme Nova 5 5G (6GB RAM, 128GB)'],
  ['a 4G and a 5G model', 'Acme Nova 5 4G (8GB RAM, 128GB)'],
  ['two brands', 'Zenith Nova 5 5G (8GB RAM, 128GB)'],
])('a title that could be either of %s joins neither', (_, sibling) => {
  expect(productsOf(PLAIN, sibling, BARE)).toHaveLength(3);
});

test('a title that leaves out 5G and costs clearly less is kept apart', () => {
  expect(productsOf(PLAIN, [BARE, { price_inr: 15_000 }])).toHaveLength(2);
});

test('colours with barcodes of their own are one product', () => {
  expect(productsOf([PLAIN, { gtin: '1' }], [BARE, { gtin: '2' }])).toHaveLength(1);
});

test.each([
  ['Acme Buds 3 with 32dB ANC Bluetooth (White, True Wireless)', 'ACME Buds 3 TWS Earbuds (Black)'],
  ['Samsung Galaxy M05 (4GB RAM, 64 GB)', 'SAMSUNG M05 (Mint Green, 64 GB)'],
  ['Acme CrownR Pro 1.43" AMOLED, Smartwatch (Black Strap)', 'Acme Crown R Pro Smart Watch'],
  ['HP 15s-fq5329TU Intel Core i5 Laptop (8GB, 512GB SSD)', 'HP Intel i5 (8 GB/512 GB) fq5329tu'],
])('"%s" is "%s"', (one, other) => {
  expect(productsOf(one, other)).toHaveLength(1);
});

test.each([
  ['Acme Buds 3 TWS Earbuds', 'Acme Buds 3 Pro TWS Earbuds'],
  ['Acme Buds 3 Earphones', 'Acme Buds Wireless 3 Earphones'],
  ['Acme Buds Pro (2nd Generation)', 'Acme Buds Pro (White)'],
  ['Acme Watch 6 (40mm, Black)', 'Acme Watch 6 (44mm, Black)'],
  ['Acme Watch 6 (44mm, LTE)', 'Acme Watch 6 (44mm, Bluetooth)'],
  ['ASUS Laptop (16GB/512GB) E1504FA-NJ549WS', 'ASUS Laptop (16GB/512GB) X1504ZA-NJ549WS'],
  ['Acme Ultra 128GB microSD Card', 'Acme Ultra 128GB Pen Drive'],
  ['Acme Face Wash with Neem, 100 ml', 'Acme Face Wash with Lemon, 100 ml'],
])('"%s" is not "%s"', (one, other) => {
  expect(productsOf(one, other)).toHaveLength(2);
});

test.each([
  [LONG, 'Sea Blue'],
  [PLAIN, 'Sea Blue'],
  ['Nova 5 (Lunar Dust, 128 GB)', 'Lunar Dust'],
  ['Apple iPhone 15 (128 GB) - Pink', 'Pink'],
  ['Red Label Tea, 500 g', undefined],
  ['Sunscreen SPF 50 | No White Cast', undefined],
])('the colour of "%s" is %s', (title, colour) => {
  expect(colourIn(title)).toBe(colour);
});
