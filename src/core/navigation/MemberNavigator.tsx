import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CallFrame, CallScreen, NewCallScreen } from '@features/calls';
import {
  AddMembersScreen,
  ArchivedScreen,
  ConversationScreen,
  GroupInfoScreen,
  NewChatScreen,
  NewGroupScreen,
  ReadByScreen,
  SendFilesScreen,
  SharedFilesScreen,
  StarredScreen,
} from '@features/chats';
import { ClipScreen, ShareClipScreen } from '@features/clips';
import { FaithScreen } from '@features/faith';
import { ContactsScreen, FriendsScreen, useLiveFriends } from '@features/friends';
import { InvestingScreen } from '@features/investing';
import { ViewerScreen } from '@features/media';
import { MiniAppScreen, MiniAppsScreen } from '@features/mini-apps';
import { ModerationScreen, ReportScreen } from '@features/moderation';
import { NewMomentScreen } from '@features/moments';
import { MemberNotifications, NotificationSettingsScreen } from '@features/notifications';
import {
  CaptionScreen,
  CommentsScreen,
  EditPostScreen,
  useLivePosts,
  VisitorsScreen,
} from '@features/posts';
import { PricesScreen } from '@features/prices';
import { EditProfileScreen, MemberProfileScreen } from '@features/profile';
import { RidesScreen } from '@features/rides';
import {
  AboutScreen,
  BlockedMembersScreen,
  DeleteAccountScreen,
  DevicesScreen,
  DownloadDataScreen,
  PrivacyScreen,
  SettingsScreen,
  StoredDataScreen,
} from '@features/settings';
import { UpdateScreen } from '@features/updates';
import {
  CheckInScreen,
  CycleScreen,
  PeriodScreen,
  VitalsScreen,
  VitalsSettingsScreen,
} from '@features/vitals';
import { WeatherScreen } from '@features/weather';

import { NAVIGATION_THEME, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator(): ReactNode {
  useLiveFriends();
  useLivePosts();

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
        <Stack.Screen name="Archived" component={ArchivedScreen} />
        <Stack.Screen name="SharedFiles" component={SharedFilesScreen} />
        <Stack.Screen
          name="Viewer"
          component={ViewerScreen}
          options={{ animation: 'fade', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Call" component={CallScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="NewCall" component={NewCallScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="NewMoment" component={NewMomentScreen} />
        <Stack.Screen name="Caption" component={CaptionScreen} />
        <Stack.Screen name="EditPost" component={EditPostScreen} />
        <Stack.Screen name="Comments" component={CommentsScreen} />
        <Stack.Screen name="Visitors" component={VisitorsScreen} />
        <Stack.Screen name="Update" component={UpdateScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Clip" component={ClipScreen} />
        <Stack.Screen name="ShareClip" component={ShareClipScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DownloadData" component={DownloadDataScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="StoredData" component={StoredDataScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Investing" component={InvestingScreen} />
        <Stack.Screen name="Prices" component={PricesScreen} />
        <Stack.Screen name="Faith" component={FaithScreen} />
        <Stack.Screen name="MiniApps" component={MiniAppsScreen} />
        <Stack.Screen name="MiniApp" component={MiniAppScreen} />
        <Stack.Screen name="Rides" component={RidesScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen name="Vitals" component={VitalsScreen} />
        <Stack.Screen name="VitalsSettings" component={VitalsSettingsScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="Cycle" component={CycleScreen} />
        <Stack.Screen name="Period" component={PeriodScreen} />
      </Stack.Navigator>
      <MemberNotifications />
    </NavigationContainer>
  );
}
