import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConversationScreen, NewChatScreen } from '@features/chats';
import { ContactsScreen, FriendsScreen, useLiveFriends } from '@features/friends';
import { InvestingScreen } from '@features/investing';
import { ViewerScreen } from '@features/media';
import { MemberProfileScreen } from '@features/profile';
import { SettingsScreen } from '@features/settings';
import {
  CheckInScreen,
  CycleScreen,
  PeriodScreen,
  VitalsScreen,
  VitalsSettingsScreen,
} from '@features/vitals';

import { NAVIGATION_THEME, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator(): ReactNode {
  useLiveFriends();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewChat" component={NewChatScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Investing" component={InvestingScreen} />
        <Stack.Screen name="Vitals" component={VitalsScreen} />
        <Stack.Screen name="VitalsSettings" component={VitalsSettingsScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="Cycle" component={CycleScreen} />
        <Stack.Screen name="Period" component={PeriodScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
