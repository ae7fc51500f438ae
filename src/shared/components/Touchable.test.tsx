import { fireEvent, screen } from '@testing-library/react-native';

import { aTouch, quickTap, renderAlone, tap, wait } from '@test/render';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

async function renderControls() {
  const pressed = [];

  await renderAlone(() => (
    <>
      <Button label="Save" onPress={() => pressed.push('Save')} />
      <ListRow title="Call" onPress={() => pressed.push('Call')} />
      <IconButton isRepeatable icon="add" label="More" onPress={() => pressed.push('More')} />
    </>
  ));
  return pressed;
}

test('a double tap counts once', async () => {
  const pressed = await renderControls();

  await quickTap('Save');
  await quickTap('Save');

  expect(pressed).toEqual(['Save']);
});

test('the second half of a double tap spares the row that has come under the thumb', async () => {
  const pressed = await renderControls();

  await quickTap('Save');
  await quickTap('Call');

  expect(pressed).toEqual(['Save']);
});

test('a tap half a second later counts', async () => {
  const pressed = await renderControls();
  await quickTap('Save');
  await wait(300);

  await quickTap('Save');

  expect(pressed).toEqual(['Save', 'Save']);
});

test('a quick tap somewhere else counts', async () => {
  const pressed = await renderControls();
  await quickTap('Save');

  const nativeEvent = { ...aTouch().nativeEvent, pageY: 100 };
  fireEvent(screen.getByText('Call'), 'pressIn', { nativeEvent });
  await tap('Call');

  expect(pressed).toEqual(['Save', 'Call']);
});

test('a stepper counts every tap', async () => {
  const pressed = await renderControls();

  await quickTap('More');
  await quickTap('More');

  expect(pressed).toEqual(['More', 'More']);
});
