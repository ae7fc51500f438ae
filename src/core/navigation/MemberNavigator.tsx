import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CallFrame, CallScreen, NewCallScreen } from '@features/calls';
import {
  AddMembersScreen,
  ConversationScreen,
  GroupInfoScreen,
  NewChatScreen,
  NewGroupScreen,
  ReadByScreen,
  SendFilesScreen,
  StarredScreen,
} from '@features/chats';
import { ContactsScreen, FriendsScreen, useLiveFriends } from '@features/friends';
import { InvestingScreen } from '@features/investing';
import { ViewerScreen } from '@features/media';
import { MemberNotifications, NotificationSettingsScreen } from '@features/notifications';
import { MemberProfileScreen } from '@features/profile';
import { SettingsScreen } from '@features/settings';

import { NAVIGATION_THEME, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator(): ReactNode {
  useLiveFriends();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children }) => <CallFrame>{children}</CallFrame>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewChat" component={NewChatScreen} />
        <Stack.Screen name="NewGroup" component={NewGroupScreen} />
        {/* A swipe across this screen replies, so only one from its edge goes back. */}
        <Stack.Screen
          name="Conversation"
          component={ConversationScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
        <Stack.Screen name="AddMembers" component={AddMembersScreen} />
        <Stack.Screen name="ReadBy" component={ReadByScreen} />
        <Stack.Screen name="SendFiles" component={SendFilesScreen} />
        <Stack.Screen name="Starred" component={StarredScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Call" component={CallScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="NewCall" component={NewCallScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Investing" component={InvestingScreen} />
      </Stack.Navigator>
      <MemberNotifications />
    </NavigationContainer>
  );
}
