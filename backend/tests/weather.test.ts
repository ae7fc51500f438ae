import { weatherSchema } from '@tapri/contract';
import { sql } from 'drizzle-orm';

import { fakeWeather } from '../dev/weather';
import { purgeSpentForecasts } from '../src/modules/weather/weather.jobs';
import { aMember, queryAsOwner } from './support/builders';
import { captureLogs } from './support/logs';
import { server, withServer } from './support/server';

const PUNE = { lat: 18.5196, lng: 73.8553 };
const HOUR_MS = 3_600_000;

async function weatherAt(point) {
  return (await (await aMember()).http.get('/weather').query(point)).body;
}

function hoursSince(time: string) {
  return (Date.now() - Date.parse(time)) / HOUR_MS;
}

describe('with a weather source', () => {
  const { logger, logText } = captureLogs();
  const forecastAt = jest.fn();

  withServer({ logger, weatherSource: { forecastAt } });

  beforeEach(async () => {
    forecastAt.mockReset().mockImplementation(fakeWeather.forecastAt);
    await queryAsOwner(sql`delete from forecasts`);
  });

  async function aForecastFromTwoHoursAgo() {
    await weatherAt(PUNE);
    await queryAsOwner(sql`
      update forecasts
      set updated_at = updated_at - interval '2 hours', refresh_at = refresh_at - interval '2 hours'`);
    forecastAt.mockClear();
  }

  test('the weather is the hour under way and the 48 after it', async () => {
    const { current, hours } = weatherSchema.parse(await weatherAt(PUNE));

    expect(Math.floor(hoursSince(current.time))).toBe(0);
    expect(hours).toHaveLength(48);
  });

  test('many requests at once for one cell make one refresh', async () => {
    const asha = await aMember();

    await Promise.all(
      Array.from({ length: 30 }, () => asha.http.get('/weather').query(PUNE).expect(200)),
    );

    expect(forecastAt).toHaveBeenCalledTimes(1);
  });

  test('a neighbour in the same cell gets the stored forecast', async () => {
    await weatherAt(PUNE);

    await weatherAt({ lat: 18.537, lng: 73.894 });

    expect(forecastAt).toHaveBeenCalledTimes(1);
  });

  test("the source learns the cell and not the member's position", async () => {
    await weatherAt(PUNE);

    expect(forecastAt).toHaveBeenCalledWith({ lat: 18.5, lng: 73.9 });
  });

  test('an old forecast is refreshed', async () => {
    await aForecastFromTwoHoursAgo();

    expect(hoursSince((await weatherAt(PUNE)).updated_at)).toBeCloseTo(0, 1);
  });

  test('when the source is down, the last forecast comes with its age', async () => {
    await aForecastFromTwoHoursAgo();
    forecastAt.mockRejectedValue(new Error('down'));

    expect(hoursSince((await weatherAt(PUNE)).updated_at)).toBeCloseTo(2, 1);
  });

  test('an empty answer does not replace the last forecast', async () => {
    await aForecastFromTwoHoursAgo();
    forecastAt.mockResolvedValue({ hours: [], utc_offset_s: 0 });

    expect((await weatherAt(PUNE)).hours).toHaveLength(48);
  });

  test('a source that is down is not asked again straight away', async () => {
    await aForecastFromTwoHoursAgo();
    forecastAt.mockRejectedValue(new Error('down'));

    await weatherAt(PUNE);
    await weatherAt(PUNE);

    expect(forecastAt).toHaveBeenCalledTimes(1);
  });

  test('when the source is down and nothing is stored, the weather is unavailable', async () => {
    forecastAt.mockRejectedValue(new Error('down'));

    expect((await weatherAt(PUNE)).error.code).toBe('weather_unavailable');
  });

  test('a failed refresh is logged without its place', async () => {
    forecastAt.mockRejectedValue(new Error('down'));

    await weatherAt(PUNE);

    expect(logText()).toContain('forecast not refreshed');
    expect(logText()).not.toMatch(/73\.[89]/);
  });

  test('the purge deletes only a forecast that has run out', async () => {
    await weatherAt(PUNE);
    await queryAsOwner(sql`update forecasts set updated_at = now() - interval '5 days'`);
    await weatherAt({ lat: 28.6, lng: 77.2 });

    await purgeSpentForecasts(server);

    expect(await queryAsOwner(sql`select cell from forecasts`)).toEqual([{ cell: '28.6,77.2' }]);
  });

  test('a member cannot list the cells that others asked for', async () => {
    const reading = (await aMember()).query(sql`select cell from forecasts`);

    await expect(reading).rejects.toThrow('permission denied');
  });

  test.each(['', 'north', '91'])('a latitude of "%s" is refused', async lat => {
    expect((await weatherAt({ ...PUNE, lat })).error.fields).toEqual({ lat: 'invalid_input' });
  });
});

describe('without a weather source', () => {
  withServer({ weatherSource: null });

  test('a request is told that weather is not set up', async () => {
    expect((await weatherAt(PUNE)).error.code).toBe('weather_not_set_up');
  });
});
