import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderAlone, tap, wait } from '@test/render';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useNow } from './useNow';

function Minute() {
  return <Text>Minute {new Date(useNow()).getMinutes()}</Text>;
}

function Minutes() {
  const [hasSecond, setHasSecond] = useState(false);

  return (
    <>
      <Minute />
      {hasSecond && <Minute />}
      <Button label="Add" onPress={() => setHasSecond(true)} />
    </>
  );
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7, 12, 0)));

test('all that shows the time moves on together', async () => {
  await renderAlone(Minutes);
  await wait(30_000);
  await tap('Add');

  await wait(30_000);

  expect(screen.getAllByText('Minute 1')).toHaveLength(2);
});

test('the time catches up on a return to the app', async () => {
  const { device } = await renderAlone(Minutes);
  act(() => device.lifecycle.setState({ isInFront: false }));
  jest.setSystemTime(new Date(2027, 0, 7, 12, 20));

  act(() => device.lifecycle.setState({ isInFront: true }));

  expect(screen.getByText('Minute 20')).toBeVisible();
});
