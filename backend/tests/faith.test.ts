import { TRADITIONS } from '@tapri/contract';

import { warnOfFewFestivals } from '../src/modules/faith/festivals.service';
import { aMember, itemsOf } from './support/builders';
import { withServer } from './support/server';

withServer();

async function festivalsIn(year: number) {
  return itemsOf(await aMember(), `/festivals?year=${year}`);
}

test.each(TRADITIONS)('there are two weeks of %s verses', async tradition => {
  const verses = await itemsOf(await aMember(), '/verses');

  const references = verses
    .filter(verse => verse.tradition === tradition)
    .map(verse => verse.reference);

  expect(new Set(references).size).toBeGreaterThanOrEqual(14);
});

test.each([2027, 2028])('the festivals of %i cover every tradition', async year => {
  const traditions = (await festivalsIn(year)).map(festival => festival.tradition);

  expect(new Set(traditions)).toEqual(new Set(TRADITIONS));
});

test("a year's list holds only that year, in date order", async () => {
  const dates = (await festivalsIn(2028)).map(festival => festival.date);

  expect(dates).toEqual(dates.filter(date => date.startsWith('2028')).sort());
});

test.each([
  ['a gazetted date is certain', 'Diwali', '2027-10-29', false],
  ['a date that is not gazetted yet is expected', 'Diwali', '2028-10-17', true],
  ['a date that waits on the moon is expected', 'Eid al-Fitr', '2027-03-10', true],
  ['a fixed date is certain in any year', 'Christmas', '2028-12-25', false],
])('%s', async (_, name, date, is_expected) => {
  const festivals = await festivalsIn(Number(date.slice(0, 4)));

  expect(festivals).toContainEqual(expect.objectContaining({ name, date, is_expected }));
});

test.each([
  ['2028-06-01', 0],
  ['2028-07-01', 1],
])('on %s the server gives %d warnings that the table is running out', async (day, count) => {
  const logger = { warn: jest.fn() };

  await warnOfFewFestivals({ logger }, new Date(day));

  expect(logger.warn).toHaveBeenCalledTimes(count);
});

test('a year outside the table has no festivals', async () => {
  expect(await festivalsIn(2040)).toEqual([]);
});

test('a year that is not four digits is refused', async () => {
  const asha = await aMember();

  expect((await asha.http.get('/festivals?year=20')).status).toBe(400);
});

test.each([
  ['/verses', 'text'],
  ['/verses', 'reference'],
  ['/festivals', 'name'],
])('in Hindi, %s has no English %s', async (route, field) => {
  const items = await itemsOf(await aMember(), `${route}?lang=hi`);

  expect(items.map(item => item[field]).join()).toMatch(/^[^a-z]+$/i);
});

test('a language that Tapri does not have is refused', async () => {
  const asha = await aMember();

  expect((await asha.http.get('/verses?lang=fr')).status).toBe(400);
});
