import { screen } from '@testing-library/react-native';

import { renderAlone, tap, wait } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { InvestingScreen } from './InvestingScreen';

const ROUTE = 'GET /investing/launchers';
const GROWW = {
  name: 'Groww',
  category: 'stocks',
  url: 'https://groww.in',
  android_package: 'com.nextbillion.groww',
};

test('a card opens its app', async () => {
  const { device } = await renderAlone(InvestingScreen, {
    server: aServer({ [ROUTE]: aList([GROWW]) }),
  });

  await tap(/Groww/, 'link');

  expect(device.links.openApp).toHaveBeenCalledWith(GROWW);
});

test('a list that failed loads on Retry', async () => {
  const server = aServer({ [ROUTE]: aRefusal('internal_error') });
  await renderAlone(InvestingScreen, { server });
  await wait(2000);
  server.routes[ROUTE] = aList([GROWW]);

  await tap('Retry');

  expect(screen.getByText('Groww')).toBeVisible();
});

test('a member who is sent no crypto cards sees no Crypto heading', async () => {
  await renderAlone(InvestingScreen, { server: aServer({ [ROUTE]: aList([GROWW]) }) });

  expect(screen.getByText('Stocks and funds')).toBeVisible();
  expect(screen.queryByText('Crypto')).toBeNull();
});
