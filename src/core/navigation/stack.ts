import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '@shared/navigation/routes';

export const Stack = createNativeStackNavigator<Routes>();
