import type { ReactNode } from 'react';

import { ActivityScreen } from '@features/activity';
import { SharedFilesScreen } from '@features/attachments';
import { BalancesScreen, EveryonesBalancesScreen, SettleScreen } from '@features/bills';
import { CallFrame, CallScreen, NewCallScreen } from '@features/calls';
import {
  ArchivedScreen,
  ChatSearchScreen,
  NewChatScreen,
  StarredScreen,
} from '@features/chat-list';
import { ClipScreen } from '@features/clips';
import { ConversationScreen, NewCardScreen, SendFilesScreen } from '@features/conversation';
import { FaithScreen } from '@features/faith';
import { ContactsScreen, FriendsScreen } from '@features/friends';
import {
  AddMembersScreen,
  EditGroupScreen,
  GroupInfoScreen,
  GroupLinkScreen,
  JoinGroupScreen,
  NewGroupScreen,
  ReadByScreen,
} from '@features/groups';
import { InvestingScreen } from '@features/investing';
import { DataAndStorageScreen, ViewerScreen } from '@features/media';
import { MiniAppScreen, MiniAppsScreen } from '@features/mini-apps';
import {
  AppealScreen,
  ModerationScreen,
  ReportScreen,
  ReviewScreen,
  SanctionScreen,
  StandingScreen,
} from '@features/moderation';
import { MomentScreen, NewMomentScreen } from '@features/moments';
import {
  MemberNotifications,
  NeverMissScreen,
  NotificationSettingsScreen,
} from '@features/notifications';
import {
  CaptionScreen,
  CloseFriendsScreen,
  CommentsScreen,
  EditPostScreen,
  VisitorsScreen,
} from '@features/posts';
import { PricesScreen } from '@features/prices';
import { EditProfileScreen, MemberProfileScreen } from '@features/profile';
import { PickReactionScreen } from '@features/reactions';
import { RidesScreen } from '@features/rides';
import {
  AboutScreen,
  BlockedMembersScreen,
  DeleteAccountScreen,
  DevicesScreen,
  DownloadDataScreen,
  HelpScreen,
  LanguageScreen,
  PrivacyScreen,
  SettingsScreen,
  StoredDataScreen,
} from '@features/settings';
import { IncomingShares, ShareScreen } from '@features/sharing';
import { NewUpdateScreen, UpdateScreen } from '@features/updates';
import {
  BehindLock,
  CheckInScreen,
  CycleScreen,
  PeriodScreen,
  SymptomsScreen,
  VitalsReminders,
  VitalsScreen,
  VitalsSettingsScreen,
} from '@features/vitals';
import { WeatherScreen } from '@features/weather';

import { NavigationRoot } from './NavigationRoot';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** Metro loads an import at its first use, so `getComponent` leaves a screen until it opens. */
export function MemberNavigator(): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children }) => <CallFrame>{children}</CallFrame>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewChat" getComponent={() => NewChatScreen} />
        <Stack.Screen name="NewGroup" getComponent={() => NewGroupScreen} />
        {/* A swipe across this screen replies, so only one from its edge goes back. */}
        <Stack.Screen
          name="Conversation"
          getComponent={() => ConversationScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="GroupInfo" getComponent={() => GroupInfoScreen} />
        <Stack.Screen name="EditGroup" getComponent={() => EditGroupScreen} />
        <Stack.Screen name="GroupLink" getComponent={() => GroupLinkScreen} />
        <Stack.Screen name="JoinGroup" getComponent={() => JoinGroupScreen} />
        <Stack.Screen name="AddMembers" getComponent={() => AddMembersScreen} />
        <Stack.Screen name="Balances" getComponent={() => BalancesScreen} />
        <Stack.Screen name="EveryonesBalances" getComponent={() => EveryonesBalancesScreen} />
        <Stack.Screen name="Settle" getComponent={() => SettleScreen} />
        <Stack.Screen name="ChatSearch" getComponent={() => ChatSearchScreen} />
        <Stack.Screen name="PickReaction" getComponent={() => PickReactionScreen} />
        <Stack.Screen name="ReadBy" getComponent={() => ReadByScreen} />
        <Stack.Screen name="SendFiles" getComponent={() => SendFilesScreen} />
        <Stack.Screen name="Starred" getComponent={() => StarredScreen} />
        <Stack.Screen name="Archived" getComponent={() => ArchivedScreen} />
        <Stack.Screen name="SharedFiles" getComponent={() => SharedFilesScreen} />
        <Stack.Screen
          name="Viewer"
          getComponent={() => ViewerScreen}
          options={{ animation: 'fade', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Call" getComponent={() => CallScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="NewCall" getComponent={() => NewCallScreen} />
        <Stack.Screen name="Friends" getComponent={() => FriendsScreen} />
        <Stack.Screen name="Contacts" getComponent={() => ContactsScreen} />
        <Stack.Screen name="MemberProfile" getComponent={() => MemberProfileScreen} />
        <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
        <Stack.Screen name="Moment" getComponent={() => MomentScreen} />
        <Stack.Screen name="NewMoment" getComponent={() => NewMomentScreen} />
        <Stack.Screen
          name="NewUpdate"
          getComponent={() => NewUpdateScreen}
          options={{ animation: 'fade', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="CloseFriends" getComponent={() => CloseFriendsScreen} />
        <Stack.Screen name="Caption" getComponent={() => CaptionScreen} />
        <Stack.Screen name="EditPost" getComponent={() => EditPostScreen} />
        <Stack.Screen name="Comments" getComponent={() => CommentsScreen} />
        <Stack.Screen name="Visitors" getComponent={() => VisitorsScreen} />
        <Stack.Screen
          name="Update"
          getComponent={() => UpdateScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Clip" getComponent={() => ClipScreen} />
        <Stack.Screen name="Share" getComponent={() => ShareScreen} />
        <Stack.Screen name="NewCard" getComponent={() => NewCardScreen} />
        <Stack.Screen name="Report" getComponent={() => ReportScreen} />
        <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
        <Stack.Screen name="Sanction" getComponent={() => SanctionScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen name="Standing" getComponent={() => StandingScreen} />
        <Stack.Screen name="Appeal" getComponent={() => AppealScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
        <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="BlockedMembers" getComponent={() => BlockedMembersScreen} />
        <Stack.Screen name="DataAndStorage" getComponent={() => DataAndStorageScreen} />
        <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="StoredData" getComponent={() => StoredDataScreen} />
        <Stack.Screen name="NeverMiss" getComponent={() => NeverMissScreen} />
        <Stack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
        <Stack.Screen name="Investing" getComponent={() => InvestingScreen} />
        <Stack.Screen name="Prices" getComponent={() => PricesScreen} />
        <Stack.Screen name="Faith" getComponent={() => FaithScreen} />
        <Stack.Screen name="MiniApps" getComponent={() => MiniAppsScreen} />
        <Stack.Screen name="MiniApp" getComponent={() => MiniAppScreen} />
        <Stack.Screen name="Rides" getComponent={() => RidesScreen} />
        <Stack.Screen name="Weather" getComponent={() => WeatherScreen} />
        <Stack.Group screenLayout={({ children }) => <BehindLock>{children}</BehindLock>}>
          <Stack.Screen name="Vitals" getComponent={() => VitalsScreen} />
          <Stack.Screen name="VitalsSettings" getComponent={() => VitalsSettingsScreen} />
          <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
          <Stack.Screen name="Cycle" getComponent={() => CycleScreen} />
          <Stack.Screen name="Period" getComponent={() => PeriodScreen} />
          <Stack.Screen name="Symptoms" getComponent={() => SymptomsScreen} />
          {/* The download holds the health data too. */}
          <Stack.Screen name="DownloadData" getComponent={() => DownloadDataScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <MemberNotifications />
      <IncomingShares />
      <VitalsReminders />
    </NavigationRoot>
  );
}
