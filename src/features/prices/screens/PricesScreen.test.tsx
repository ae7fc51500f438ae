import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { range } from 'es-toolkit';

import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { PricesScreen } from './PricesScreen';

const MEESHO = { store: 'Meesho', url_template: 'https://www.meesho.com/search?q={q}' };

function anOffer(store: string, price_inr: number, fields = {}) {
  return {
    product_id: 'phone',
    product_title: 'Phone',
    title: 'Phone',
    store,
    price_inr,
    url: `https://${store.toLowerCase()}.example/phone`,
    checked_at: subHours(new Date(), 2).toISOString(),
    ...fields,
  };
}

async function searchAmong(offers, words = 'phone') {
  const shown = await renderAlone(PricesScreen, {
    server: aServer({ 'GET /prices': aList(offers), 'GET /prices/stores': aList([MEESHO]) }),
  });
  await fillIn('Search for a product', words);

  return shown;
}

test('offers for one product share a card', async () => {
  const cover = anOffer('Amazon', 99, { product_id: 'cover', product_title: 'Cover' });

  await searchAmong([anOffer('Flipkart', 900), anOffer('Croma', 950), cover]);

  expect(screen.getByText('2 stores')).toBeVisible();
  expect(screen.getByText('1 store')).toBeVisible();
});

test('the cheapest offer shows its age, its saving and its price', async () => {
  await searchAmong([anOffer('Flipkart', 124_900), anOffer('Croma', 125_200)]);

  expect(screen.getByRole('link', { name: /Flipkart/ })).toHaveTextContent(
    /Checked 2 h ago₹300 less₹1,24,900/,
  );
});

test('products far below the screen are not drawn yet', async () => {
  const lamps = range(20).map(number => `Lamp ${number}`);

  await searchAmong(lamps.map(id => anOffer('Croma', 900, { product_id: id, product_title: id })));

  expect(screen.getByText('Lamp 0')).toBeVisible();
  expect(screen.queryByText('Lamp 19')).toBeNull();
});

test('equal prices claim no saving', async () => {
  await searchAmong([anOffer('Flipkart', 900), anOffer('Croma', 900)]);

  expect(screen.queryByText(/ less/)).toBeNull();
});

test("an offer opens the store's page", async () => {
  const { device } = await searchAmong([anOffer('Croma', 900)]);

  await tap(/Croma/, 'link');

  expect(device.links.open).toHaveBeenCalledWith('https://croma.example/phone');
});

test("with no prices, a store's own search opens with the words as typed", async () => {
  const { device } = await searchAmong([], 'H&M #1');

  await tap('Meesho', 'link');

  expect(device.links.open).toHaveBeenCalledWith('https://www.meesho.com/search?q=H%26M%20%231');
});

test("a search made offline does not show the last search's prices", async () => {
  const { server } = await searchAmong([anOffer('Croma', 900)]);
  server.goDown();

  await fillIn('Search for a product', 'kettle');
  await wait(2000);

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.queryByText('Croma')).toBeNull();
});

test("a search that hangs does not show the last search's prices", async () => {
  const { server } = await searchAmong([anOffer('Croma', 900)]);
  server.routes['GET /prices'] = () => new Promise(() => {});

  await fillIn('Search for a product', 'kettle');

  expect(screen.queryByText('Croma')).toBeNull();
});

test('an offer shows its colour', async () => {
  await searchAmong([anOffer('Croma', 900, { colour: 'Sea Blue' })]);

  expect(screen.getByRole('link', { name: /Croma/ })).toHaveTextContent(/Sea Blue/);
});

test('an empty catalogue says so', async () => {
  const { server } = await searchAmong([]);
  server.routes['GET /prices'] = { ...aList([]), is_catalogue_empty: true };

  await fillIn('Search for a product', 'kettle');

  expect(screen.getByText('Price Scout has no prices yet')).toBeVisible();
  expect(screen.queryByText(/Try fewer words/)).toBeNull();
});

test('the card for a chat holds the cheapest offer', async () => {
  const { navigations } = await searchAmong([anOffer('Flipkart', 900), anOffer('Croma', 950)]);

  await tap('Send Phone to a chat');

  expect(navigations[0].params.card).toMatchObject({ store: 'Flipkart', price_inr: 900 });
});
