import { aMember } from './support/api';
import { expect, test } from './support/fixtures';
import { pickPlace } from './support/places';
import { shown, tap } from './support/steps';

// The journeys' backend is handed an Ola that always fails.
test('with one provider failing, the other quotes list by their lowest fare', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  await tap(phone, /Rides/);

  await pickPlace(phone, /Where from/, 'kormangala', /^Koramangala/);
  await pickPlace(phone, /Where to/, 'm.g. road', /^MG Road Bengaluru/);
  await expect(shown(phone, 'Namma Yatri Auto')).toBeVisible();

  const quotes = await phone.getByRole('link').allTextContents();
  const fares = quotes.map(quote => Number(/₹(\d+)/.exec(quote)[1]));
  expect(fares).toHaveLength(12);
  expect(fares).toEqual(fares.toSorted((one, other) => one - other));
  await expect(shown(phone, /^Ola/)).toHaveCount(0);
});

test('a pin can be used when its name never arrives', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  await phone.route(/places\/nearest/, () => {});
  await tap(phone, /Rides/);
  await tap(phone, /Where from/);

  await tap(phone, 'Pick on the map');
  await tap(phone, 'Use this spot');

  await expect(phone.getByRole('button', { name: 'Pickup Pinned spot' })).toBeVisible();
});

test('the weather of a chosen city shows on Home, and stays there offline', async ({ phoneOf }) => {
  const phone = await phoneOf(await aMember('Asha Rao'));
  await tap(phone, /Choose a city/);

  await pickPlace(phone, 'Choose a place', 'Poona', /^Pune/);
  await expect(phone.getByRole('radio')).toHaveCount(49);
  await phone.context().setOffline(true);
  await expect(shown(phone, "You're offline")).toBeVisible();
  await tap(phone, 'Back');

  await expect(phone.getByRole('button', { name: /^Pune.*\d°/ })).toBeVisible();
});
