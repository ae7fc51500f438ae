import { screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { PRICE, RIDE } from '@test/cards';
import { hold, openGroup } from '@test/chats';
import { PLACE_ROUTES } from '@test/places';
import { tap } from '@test/render';
import { aList } from '@test/server';

const openCard = (card, routes) => openGroup(chat => chat.write(BILAL, null, { card }), routes);

test('a ride card compares rides to its drop from where the reader is', async () => {
  const quote = jest.fn(() => ({ ...aList([]), distance_km: 6 }));
  const { device } = await openCard(RIDE, { ...PLACE_ROUTES, 'POST /rides/quotes': quote });

  await tap('Compare rides');

  expect(quote.mock.lastCall[0]).toEqual({
    pickup: await device.locator.readPosition(),
    drop: RIDE.drop,
  });
});

test('a reader who keeps their location private is asked for a pickup', async () => {
  const { device } = await openCard(RIDE);
  device.locator.requestAccess.mockResolvedValue(false);

  await tap('Compare rides');

  expect(screen.getByText('Where from?')).toBeVisible();
  expect(screen.getByText('Church Street')).toBeVisible();
});

test("a ride card's fare can be split", async () => {
  await openCard(RIDE);

  await hold('To Church Street');
  await tap('Split the fare');

  expect(screen.getByLabelText('What was it for?')).toHaveDisplayValue('Ride to Church Street');
});

test('a price card shows its offer', async () => {
  await openCard(PRICE);

  expect(screen.getByText('₹1,199 at Croma')).toBeVisible();
});

test("a price card leads to today's prices", async () => {
  await openCard(PRICE, { 'GET /prices': aList([]), 'GET /prices/stores': aList([]) });

  await tap('Compare prices');

  expect(screen.getByLabelText('Search for a product')).toHaveDisplayValue('Earbuds');
});
