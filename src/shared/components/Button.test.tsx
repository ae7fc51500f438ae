import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('two presses in one tick count as one', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a later press counts again', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  pressSave();
  jest.advanceTimersByTime(1);

  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});
