import { screen } from '@testing-library/react-native';

import { fillIn, tap, wait } from '@test/render';
import { AUTO, compare, COMPARISON, REPORT } from '@test/rides';
import { aRefusal } from '@test/server';

test('a corrected quote says so', async () => {
  await compare({ ...COMPARISON, items: [{ ...AUTO, report_count: 7 }] });

  expect(screen.getByText('Corrected by what 7 members were quoted')).toBeVisible();
});

describe('back from a provider', () => {
  async function report(fare: string) {
    await tap(/Rapido Auto/, 'link');
    await fillIn('What did Rapido quote?', fare);
    await tap('Send fare');
  }

  test.each(['142', '₹141.60', ' Rs. 142/- ', '१४२'])(
    '"%s" is reported, with no position',
    async typed => {
      const { server } = await compare();

      await report(typed);

      expect(server.received(REPORT)).toEqual([
        { provider: 'Rapido', vehicle: 'auto', city: 'Bengaluru', tariff_fare: 119, fare: 142 },
      ]);
    },
  );

  test.each(['1420', '', 'lots'])('"%s" is questioned and not sent', async typed => {
    const { server } = await compare();

    await report(typed);

    expect(screen.getByText(/doesn't look like this trip's fare/)).toBeVisible();
    expect(server.received(REPORT)).toEqual([]);
  });

  test('a report that fails is sent again', async () => {
    const { server } = await compare();
    server.routes[REPORT] = aRefusal('internal_error');
    await report('142');
    const accept = jest.fn(() => ({}));

    server.routes[REPORT] = accept;
    await wait(10_000);

    expect(accept).toHaveBeenCalledTimes(1);
  });
});
