import { once } from 'node:events';

import express from 'express';

import { createOpenMeteo } from '../src/adapters/weather';

const ONE_HOUR = {
  time: [Date.parse('2027-01-07T09:30:00Z') / 1000],
  weather_code: [80],
  is_day: [1],
  temperature_2m: [27.4],
  apparent_temperature: [29.1],
  precipitation_probability: [60],
  relative_humidity_2m: [71],
  wind_speed_10m: [12.2],
};

/** Asks a server on loopback that answers in Open-Meteo's format. */
async function askOpenMeteo(changes = {}, status = 200) {
  let query;
  const server = express()
    .get('/meteo/v1/forecast', (request, response) => {
      query = request.query;
      response
        .status(status)
        .json({ utc_offset_seconds: 19_800, hourly: { ...ONE_HOUR, ...changes } });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const forecast = await createOpenMeteo(`http://127.0.0.1:${server.address().port}/meteo/`)
    .forecastAt({ lat: 18.5, lng: 73.9 })
    .finally(() => server.close());

  return { ...forecast, query };
}

test("it asks for Unix times and the place's own time zone", async () => {
  expect((await askOpenMeteo()).query).toMatchObject({
    latitude: '18.5',
    longitude: '73.9',
    timeformat: 'unixtime',
    timezone: 'auto',
  });
});

test('an answer becomes hours in UTC, with the offset beside them', async () => {
  expect(await askOpenMeteo()).toMatchObject({
    utc_offset_s: 19_800,
    hours: [
      {
        time: '2027-01-07T09:30:00.000Z',
        condition: 'rain',
        is_day: true,
        temperature_c: 27.4,
        feels_like_c: 29.1,
        rain_percent: 60,
        humidity_percent: 71,
        wind_kmh: 12.2,
      },
    ],
  });
});

test('an hour without a temperature is left out', async () => {
  expect((await askOpenMeteo({ temperature_2m: [null] })).hours).toEqual([]);
});

test('a clear hour at zero degrees is kept', async () => {
  const { hours } = await askOpenMeteo({ temperature_2m: [0], weather_code: [0] });

  expect(hours).toMatchObject([{ temperature_c: 0, condition: 'clear' }]);
});

test('a missing chance of rain stays unknown', async () => {
  const { hours } = await askOpenMeteo({ precipitation_probability: [null] });

  expect(hours[0].rain_percent).toBeNull();
});

test('a refusal is an error that names its status', async () => {
  await expect(askOpenMeteo({}, 503)).rejects.toThrow('Open-Meteo answered 503');
});
