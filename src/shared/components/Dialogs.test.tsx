import { fireEvent, screen } from '@testing-library/react-native';

import { renderAlone, tap } from '@test/render';

import { Button } from './Button';
import { useDialogs } from './Dialogs';

test('a second tap on a closing menu does not change the choice', async () => {
  const chosen = [];
  const actions = ['Star', 'Delete'].map(label => ({
    label,
    icon: 'star',
    onPress: () => chosen.push(label),
  }));
  await renderAlone(function Subject() {
    const dialogs = useDialogs();
    return <Button label="More" onPress={() => dialogs.showMenu({ title: 'Menu', actions })} />;
  });
  await tap('More');

  fireEvent.press(screen.getByRole('button', { name: 'Star' }));
  await tap('Delete');

  expect(chosen).toEqual(['Star']);
});
