import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MARGIN = 12;

/** Controls that stay at the foot of a screen, above the gesture bar or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);

  return (
    <View
      className="gap-3 px-4 pt-2"
      style={{ paddingBottom: MARGIN + (isKeyboardOpen ? 0 : insets.bottom) }}
    >
      {children}
    </View>
  );
}
