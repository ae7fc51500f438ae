import { sql } from 'drizzle-orm';

import { purgeOldFareReports } from '../src/modules/rides/reports.service';
import { aMember, queryAsOwner } from './support/builders';
import { CHURCH_STREET, KORAMANGALA, reportFare } from './support/rides';
import { server, withServer } from './support/server';

withServer();

const TRIP = { pickup: KORAMANGALA, drop: CHURCH_STREET, depart_at: '2027-01-07T12:00:00+05:30' };
const UNCORRECTED = { fare_min: 115, fare_max: 165 };

// 1.5 times the trip's tariff of ₹119, give or take a tenth.
const CORRECTED = { fare_min: 160, fare_max: 200, report_count: 5 };

beforeEach(() => queryAsOwner(sql`delete from fare_reports`));

/** Each fare is another member's, for a trip whose tariff is ₹100. */
async function membersReport(fares: number[], fields = {}) {
  for (const fare of fares) await reportFare(await aMember(), { fare, ...fields }).expect(204);
}

async function uberAuto() {
  const { body } = await (await aMember()).http.post('/rides/quotes').send(TRIP);

  return body.items.find(quote => quote.provider === 'Uber' && quote.vehicle === 'auto');
}

function ageReports(days: number) {
  return queryAsOwner(sql`update fare_reports set reported_on = current_date - ${days}::int`);
}

test("five members' median corrects the estimate, and the quote says so", async () => {
  await membersReport([140, 145, 150, 155, 160]);

  expect(await uberAuto()).toMatchObject(CORRECTED);
});

test('four members correct nothing', async () => {
  await membersReport([150, 150, 150, 150]);

  expect(await uberAuto()).toMatchObject(UNCORRECTED);
});

test('one member who reports five times counts once', async () => {
  const asha = await aMember();
  for (const fare of [150, 151, 152, 153, 154]) await reportFare(asha, { fare }).expect(204);

  expect(await uberAuto()).toMatchObject(UNCORRECTED);
});

test.each([30, 300])("one member's wild ₹%d does not move the figure", async wild => {
  await membersReport([150, 150, 150, 150, wild]);

  expect(await uberAuto()).toMatchObject(CORRECTED);
});

test.each([{ provider: 'Ola' }, { vehicle: 'cab' }, { city: 'Patna, Bihar' }])(
  'reports for %j do not count',
  async other => {
    await membersReport([150, 150, 150, 150, 150], other);

    expect(await uberAuto()).toMatchObject(UNCORRECTED);
  },
);

test.each([
  [59, CORRECTED],
  [60, UNCORRECTED],
])('after %d days the quote is %j', async (days, quote) => {
  await membersReport([150, 150, 150, 150, 150]);

  await ageReports(days);

  expect(await uberAuto()).toMatchObject(quote);
});

test('a report that no longer counts is deleted', async () => {
  await membersReport([150]);
  await ageReports(60);
  await membersReport([120]);

  await purgeOldFareReports(server);

  expect(await queryAsOwner(sql`select ratio from fare_reports`)).toEqual([{ ratio: 1.2 }]);
});

test.each([
  [{ fare: 1500 }, 'unlikely_fare'],
  [{ fare: 15 }, 'unlikely_fare'],
  [{ provider: 'Nobody' }, 'invalid_input'],
  [{ city: '12.935, 77.624' }, 'invalid_input'],
])('a report with %j is refused', async (fields, code) => {
  expect((await reportFare(await aMember(), fields)).body.error.code).toBe(code);
});

test("a member cannot read another's reports", async () => {
  await membersReport([150]);

  expect(await (await aMember()).query(sql`select * from fare_reports`)).toEqual([]);
});
