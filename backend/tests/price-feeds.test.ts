import { daysAgo } from '../dev/health';
import { pricesCommand } from '../src/cli/prices.command';
import { runCommand } from './support/cli';
import { aFeed, importFeed, LINK, searchFor } from './support/feeds';
import { withServer } from './support/server';

withServer();

const CLEAN = `title,link,price\nPhone,${LINK},124900\n`;

beforeEach(() => importFeed('Bazaar', aFeed(['Phone', 5])));

async function phonePrices() {
  return (await searchFor('phone')).map(result => result.price_inr);
}

test.each([
  '₹1,24,900',
  'Rs. 124900/-',
  '124900.00 INR',
  'INR 124,900',
  ' ₹\u00a01,24,899.50 ',
  '124.900,00',
  '₹1,24,900.',
])('the price "%s" is 124900', async price => {
  await importFeed('Bazaar', aFeed(['Phone', price]));

  expect(await phonePrices()).toEqual([124_900]);
});

test.each([
  ['a BOM', `\uFEFF${CLEAN}`],
  ['semicolons', `title;link;price\nPhone, blue;${LINK};₹1,24,900\n`],
  ['tabs and an inch mark', `id\ttitle\tlink\tprice\n\t6.1" Phone\t${LINK}\t124900\n`],
  ['blank rows', `\n,,\n${CLEAN.replace('\n', '\n\n,,\n')}\n`],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['a title above the header', `Prices for January\n${CLEAN}`],
  ['a two-line title above the header', `"Prices\nJanuary",,\n${CLEAN}`],
  ['a retyped header', `"Sale Price", TITLE ,Link,Price\n124900,Phone,${LINK},130000\n`],
  [
    'other names for its columns',
    `,Product Name,Product URL,MRP,Selling Price (₹)\n0,Phone,${LINK},130000,124900\n`,
  ],
  ['N/A for no value', `title,link,price,sale_price\nN/A,N/A,N/A,\nPhone,${LINK},124900,N/A\n`],
  ['a character that the store had lost', CLEAN.replace('Phone', 'Phone \uFFFD')],
  ['empty last cells left off', `title,link,price,gtin\nPhone,${LINK},124900\n`],
])('a file with %s imports like a clean one', async (_, content) => {
  await importFeed('Bazaar', content);

  expect(await phonePrices()).toEqual([124_900]);
});

test.each([
  [`Case,${LINK},12.99 USD`, 'price "12.99 USD" is not a price in rupees'],
  [`Case,${LINK},1.299`, 'price "1.299" is not a price in rupees'],
  [`Case,${LINK},-5`, 'price "-5" is not a price in rupees'],
  [`Case,${LINK},0`, 'price "0" is under ₹1'],
  [`Case,${LINK},₹1,299`, 'has more cells than the header'],
  [`,${LINK},299`, 'title is empty'],
  ['Case,javascript:alert(1),299', 'link "javascript:alert(1)" is not an http or https address'],
])('the row %s is reported by its line, and the rest import', async (row, problem) => {
  const printed = await importFeed('Bazaar', `${CLEAN}\n${row}\n`);

  expect(printed[0]).toContain(`Line 4: ${problem}`);
  expect(printed.at(-1)).toBe('Bazaar: 1 imported, 0 out of stock, 1 bad.');
});

test.each([
  ['is empty', '', 'No header names'],
  [
    'lacks a column',
    `Name,URL,MRP\nPhone,${LINK},9\n`,
    'missing: price. Found on line 1: Name, URL, MRP',
  ],
  ['has two price columns', `title,link,price,price\nPhone,${LINK},1,2\n`, '"price" twice'],
  ['has only a header', 'title,link,price\n', 'no rows'],
  ['has only bad rows', aFeed(['Phone', 'free']), 'No row can be used'],
  ['leaves a quote open', `${CLEAN}"Case,${LINK},299\n`, 'Quote Not Closed'],
  ['closes a quote a row late', `${CLEAN}"Case,${LINK},1\n"Fan",${LINK},2\n`, 'Line 3 opens'],
  ['is cut off', `title,link,price,gtin\nPhone,${LINK},12`, 'cut off'],
  ['is not UTF-8', Buffer.from(`${CLEAN}Café,${LINK},299\n`, 'latin1'), 'Line 3 is not UTF-8'],
])('a file that %s changes nothing', async (_, content, reason) => {
  await expect(importFeed('Bazaar', content)).rejects.toThrow(reason);

  expect(await phonePrices()).toEqual([5]);
});

test('the operator can name a column', async () => {
  const content = `Maal,link,price,Our Rate\nPhone,${LINK},900,700\n`;

  await importFeed('Bazaar', content, '--column', 'title=Maal', '--column', 'price=our rate');

  expect(await phonePrices()).toEqual([700]);
});

test('a named column that the file lacks is refused', async () => {
  await expect(importFeed('Bazaar', CLEAN, '--column', 'gtin=Code')).rejects.toThrow(
    'missing: Code',
  );
});

test("a well-known store's links may leave out its site", async () => {
  await importFeed('Croma', 'title,link,price\nToaster,/toaster/p/1,900\n');

  expect(await searchFor('toaster')).toMatchObject([{ url: 'https://www.croma.com/toaster/p/1' }]);
});

test('RAM that only the description states joins the title', async () => {
  await importFeed(
    'Bazaar',
    `title,link,price,specs\nNova 5 (128 GB),${LINK},900,6 GB RAM | 128 GB ROM\n`,
  );

  expect(await searchFor('nova')).toMatchObject([{ title: 'Nova 5 (128 GB) (6 GB RAM)' }]);
});

test('a line break within a cell counts as one line', async () => {
  const printed = await importFeed(
    'Bazaar',
    `${CLEAN}"Phone\r\ncase",${LINK},1\r\nFan,${LINK},\r\n`,
  );

  expect(printed[0]).toBe('Line 5: price is empty');
});

test('a Hindi title survives UTF-16', async () => {
  await importFeed(
    'Bazaar',
    Buffer.from(`\uFEFFtitle\tlink\tprice\nठंडाई\t${LINK}\t₹99\n`, 'utf16le'),
  );

  expect(await searchFor('ठंडाई')).toMatchObject([{ title: 'ठंडाई' }]);
});

test('a sale that has ended does not set the price', async () => {
  await importFeed(
    'Bazaar',
    'title,link,price,sale_price,sale_price_effective_date\n' +
      `Phone,${LINK},900,700,2020-01-01T00:00+0530/2020-01-08T00:00+0530\n`,
  );

  expect(await phonePrices()).toEqual([900]);
});

test('a sale that ends on a date lasts through that day', async () => {
  await importFeed(
    'Bazaar',
    'title,link,price,sale_price,sale_price_effective_date\n' +
      `Phone,${LINK},900,700,2020-01-01/${daysAgo(0)}\n`,
  );

  expect(await phonePrices()).toEqual([700]);
});

test('an offer that is out of stock is left out', async () => {
  await importFeed('Bazaar', `title,link,price,availability\nPhone,${LINK},900,Out of stock\n`);

  expect(await phonePrices()).toEqual([]);
});

test('barcodes that a spreadsheet rounded do not merge two products', async () => {
  await importFeed('Bazaar', aFeed(['Phone A', 1, '8.90123E+12'], ['Phone B', 2, '8.90123E+12']));

  expect(await phonePrices()).toHaveLength(2);
});

test("an import replaces the store's offers, however its name is capitalised", async () => {
  await importFeed('BAZAAR', aFeed(['Tablet']));

  expect(await phonePrices()).toEqual([]);
});

test('two stores imported at once are both there', async () => {
  await Promise.all([importFeed('East', aFeed(['Fan', 1])), importFeed('West', aFeed(['Fan', 2]))]);

  expect(await searchFor('fan')).toMatchObject([{ store: 'East' }, { store: 'West' }]);
});

test('a removed store has no offers', async () => {
  await runCommand(pricesCommand, 'remove', 'Bazaar');

  expect(await phonePrices()).toEqual([]);
});
