import { screen } from '@testing-library/react-native';

import { aDevice } from '@test/device';
import { KORAMANGALA, pickPlace, PLACE_ROUTES, PUNE } from '@test/places';
import { renderAlone, tap, wait } from '@test/render';
import { aRefusal, aServer } from '@test/server';

import { WeatherCard } from '../components/WeatherCard';
import { WeatherScreen } from './WeatherScreen';

const HOUR_MS = 3_600_000;
const TWO_PM_IN_PUNE = Date.parse('2027-01-07T08:30:00.000Z');

/** It is 20° at 2 pm and a degree more each hour, with rain at 8 pm. */
function anHour(hoursAhead: number) {
  return {
    time: new Date(TWO_PM_IN_PUNE + hoursAhead * HOUR_MS).toISOString(),
    condition: hoursAhead === 6 ? 'rain' : 'clear',
    is_day: true,
    temperature_c: 20 + hoursAhead,
    feels_like_c: 18.6,
    rain_percent: hoursAhead === 0 ? 15 : null,
    humidity_percent: 64,
    wind_kmh: 12 + hoursAhead,
  };
}

const WEATHER = {
  current: anHour(0),
  hours: Array.from({ length: 48 }, (_, index) => anHour(index + 1)),
  utc_offset_s: 19_800,
  updated_at: anHour(0).time,
};

beforeEach(() => jest.setSystemTime(TWO_PM_IN_PUNE));

function show(Component, { device = aDevice(), weather = WEATHER } = {}) {
  const server = aServer({ ...PLACE_ROUTES, 'GET /weather': weather });

  return renderAlone(Component, { device, server });
}

async function showPune(options?) {
  const shown = await show(WeatherScreen, options);
  await pickPlace('Choose a place', PUNE);

  return shown;
}

async function restartAfter(hours: number, Component, { device, server }) {
  await wait(2000);
  screen.unmount();
  jest.setSystemTime(TWO_PM_IN_PUNE + hours * HOUR_MS);

  await renderAlone(Component, { device, server });
  await wait(2000);
}

describe('the Weather screen', () => {
  test('shows now and the next 48 hours', async () => {
    await showPune();

    expect(screen.getAllByRole('radio')).toHaveLength(49);
  });

  test('shows feels-like, humidity and wind', async () => {
    await showPune();

    expect(screen.getAllByText(/^(19°|64%|12 km\/h)$/)).toHaveLength(3);
  });

  test('shows the hour at 09:30 UTC in Pune as 3 pm', async () => {
    await showPune();

    expect(screen.getByLabelText(/^Thu 3 pm, Sunny, 21°/)).toBeVisible();
  });

  test('follows a phone set to 24 hours', async () => {
    await showPune({
      device: { ...aDevice(), locale: { language: () => 'en', uses24HourClock: () => true } },
    });

    expect(screen.getByLabelText(/^Thu 15:00, Sunny, 21°/)).toBeVisible();
  });

  test('shows the readings of an hour that is tapped', async () => {
    await showPune();

    await tap(/^Thu 5 pm/, 'radio');

    expect(screen.getByText('15 km/h')).toBeVisible();
  });

  test('shows the age of an old forecast', async () => {
    await showPune({ weather: { ...WEATHER, updated_at: anHour(-3).time } });

    expect(screen.getByText('Updated 3 h ago')).toBeVisible();
  });

  test('changes to another place', async () => {
    await showPune();

    await pickPlace('Change place', KORAMANGALA);

    expect(screen.getByText('Koramangala')).toBeVisible();
  });

  test("keeps its forecast while another place's cannot be had", async () => {
    const { server } = await showPune();
    server.routes['GET /weather'] = aRefusal('weather_unavailable');
    await pickPlace('Change place', KORAMANGALA);

    await pickPlace('Change place', PUNE);

    expect(screen.getByLabelText(/Now, Sunny, 20°/)).toBeVisible();
  });

  test('says when the server has no weather source', async () => {
    await showPune({ weather: aRefusal('weather_not_set_up') });

    expect(screen.getByText("Weather isn't set up on this server.")).toBeVisible();
  });

  test('goes on from the present hour of the saved forecast when offline', async () => {
    const shown = await showPune();
    shown.server.goDown();

    await restartAfter(3, WeatherScreen, shown);

    expect(screen.getByLabelText(/Now, Sunny, 23°/)).toBeVisible();
  });

  test('says that it is offline once the saved forecast has run out', async () => {
    const shown = await showPune();
    shown.server.goDown();

    await restartAfter(60, WeatherScreen, shown);

    expect(screen.getByText("You're offline")).toBeVisible();
  });
});

describe("Home's weather card", () => {
  test('leaves location alone until a place is chosen', async () => {
    const { device } = await show(WeatherCard);

    expect(device.locator.requestAccess).not.toHaveBeenCalled();
    expect(device.locator.readPosition).not.toHaveBeenCalled();
  });

  test('opens the Weather screen', async () => {
    const { navigations } = await show(WeatherCard);

    await tap(/Choose a city/);

    expect(navigations).toMatchObject([{ name: 'Weather' }]);
  });

  test('says when rain starts in the chosen city', async () => {
    await restartAfter(1, WeatherCard, await showPune());

    expect(screen.getByRole('button')).toHaveTextContent(/PuneSunny · rain from 8 pm/);
  });

  async function chooseMyLocation() {
    const shown = await show(WeatherScreen);
    await tap('Choose a place');
    await tap('Use my location');

    return shown;
  }

  test('follows a member who chose their location', async () => {
    const shown = await chooseMyLocation();
    shown.device.locator.readPosition.mockResolvedValue({ lat: 18.521, lng: 73.856 });

    await restartAfter(20, WeatherCard, shown);

    expect(screen.getByText('Near Pune')).toBeVisible();
  });

  test('stays at the last known place when the permission lapses, and asks', async () => {
    const shown = await chooseMyLocation();
    shown.device.locator.readPosition.mockResolvedValue({ lat: 18.521, lng: 73.856 });
    await restartAfter(10, WeatherCard, shown);
    shown.device.locator.hasAccess.mockResolvedValue(false);

    await restartAfter(20, WeatherScreen, shown);

    expect(screen.getByText('Near Pune')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeVisible();
  });

  test('does not ask again for a permission that has lapsed', async () => {
    const shown = await chooseMyLocation();
    shown.device.locator.hasAccess.mockResolvedValue(false);

    await restartAfter(20, WeatherCard, shown);

    expect(screen.getByText('Near Koramangala')).toBeVisible();
    expect(shown.device.locator.requestAccess).toHaveBeenCalledTimes(1);
  });
});
