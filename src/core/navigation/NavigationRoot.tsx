import {
  DarkTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DialogsProvider } from '@shared/components/Dialogs';
import { colors } from '@shared/theme/tokens';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.accent },
};

/** Dialogs sit inside the container, where they can tell which screen is on top. */
export function NavigationRoot({ children, ...props }: NavigationContainerProps): ReactNode {
  return (
    <NavigationContainer {...props} theme={THEME}>
      <DialogsProvider>{children}</DialogsProvider>
    </NavigationContainer>
  );
}
