import { DarkTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '@shared/navigation/routes';
import { colors } from '@shared/theme/tokens';

export const Stack = createNativeStackNavigator<Routes>();

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.accent },
};
