import { screen } from '@testing-library/react-native';

import { aDevice } from '@test/device';
import { aReleasedStorage, RELEASED_TOKEN } from '@test/released/phone';
import { renderAlone, renderApp, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { TodayList } from '../components/TodayList';
import { HomeScreen } from './HomeScreen';

const INVESTING = {
  id: 'investing',
  title: 'Investing',
  icon: 'trending-up',
  route: 'Investing',
  order: 1,
  enabled: true,
};

function showHome(tiles) {
  return renderAlone(HomeScreen, { server: aServer({ 'GET /tiles': aList(tiles) }) });
}

test('the date moves on at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 50));
  await showHome([INVESTING]);

  await wait(15_000);

  expect(screen.getByText('Friday, 8 January')).toBeVisible();
});

test('a tile opens its screen', async () => {
  const { navigations } = await showHome([INVESTING]);

  await tap(/Investing/);

  expect(navigations).toMatchObject([{ name: 'Investing' }]);
});

test('a tile for a screen that this build lacks is skipped', async () => {
  await showHome([INVESTING, { ...INVESTING, id: 'games', title: 'Games', route: 'Games' }]);

  expect(screen.queryByText('Games')).toBeNull();
});

test('the tiles show offline after a restart', async () => {
  const { device, server } = await showHome([INVESTING]);
  await wait(2000);
  screen.unmount();
  server.goDown();

  await renderAlone(HomeScreen, { device, server });

  expect(screen.getByText('Investing')).toBeVisible();
});

describe('offline after an update of the app', () => {
  async function updateOffline() {
    const { device, server } = await showHome([INVESTING]);
    screen.unmount();
    server.goDown();
    device.info.appVersion = '1.1 (2)';

    await renderAlone(HomeScreen, { device, server });
    await wait(2000);
  }

  test('the tiles still show', async () => {
    await updateOffline();

    expect(screen.getByText('Investing')).toBeVisible();
  });

  test('a tile that is switched off stays away', async () => {
    await updateOffline();

    expect(screen.queryByText('Vitals')).toBeNull();
  });
});

test('the tiles that version 1.0 saved show offline', async () => {
  const [device, server] = [aDevice(), aServer()];
  device.storage = await aReleasedStorage();
  await device.secureStore.saveToken(RELEASED_TOKEN);
  server.goDown();

  await renderApp({ device, server });
  await tap('Home', 'tab');

  expect(screen.getByText('Investing')).toBeVisible();
});

test('tiles that another version saved in another shape are dropped', async () => {
  const device = aDevice();
  const saved = { appVersion: '0.9', queryKey: ['tiles'], updatedAt: Date.now(), data: [{}] };
  await device.storage.setItem('query:["tiles"]', JSON.stringify(saved));

  await renderAlone(HomeScreen, { device, server: aServer({ 'GET /tiles': aList([INVESTING]) }) });

  expect(screen.getByText('Investing')).toBeVisible();
});

test('a new tile with an https address opens as a mini-app', async () => {
  const news = { ...INVESTING, title: 'News', icon: 'unheard-of', route: 'https://news.example' };
  const { navigations } = await showHome([news]);

  await tap(/News/);

  expect(navigations).toMatchObject([{ name: 'MiniApp', params: { url: 'https://news.example' } }]);
});

test('the weather card shows with its tile', async () => {
  await showHome([{ ...INVESTING, id: 'weather', title: 'Weather', route: 'Weather' }]);

  expect(screen.getByText(/Choose a city/)).toBeVisible();
});

test('the weather card goes when its tile is switched off', async () => {
  await showHome([INVESTING]);

  expect(screen.queryByText(/Choose a city/)).toBeNull();
});

test('Today and the first steps share four rows', async () => {
  const rowsOf = titles => titles.map(title => ({ id: title, title: `Row ${title}` }));

  await renderAlone(() => (
    <TodayList rows={[null, ...rowsOf(['a', 'b', 'c'])]} firstSteps={rowsOf(['d', 'e'])} />
  ));

  expect(screen.getAllByText(/^Row/).map(row => row.props.children)).toEqual([
    'Row a',
    'Row b',
    'Row c',
    'Row d',
  ]);
});
