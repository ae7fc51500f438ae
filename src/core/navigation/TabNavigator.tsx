import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnseenActivityCount } from '@features/activity';
import { CallsScreen, useUnseenCalls } from '@features/calls';
import { ChatsScreen } from '@features/chat-list';
import { ClipsScreen } from '@features/clips';
import { HomeScreen } from '@features/home';
import { useOpenInvites } from '@features/invites';
import { useUnreadChatCount } from '@features/messages';
import { MomentsScreen } from '@features/moments';
import { Icon, type IconName } from '@shared/components/Icon';
import type { TabRoutes } from '@shared/navigation/routes';

import { Today } from '../Today';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const unreadChats = useUnreadChatCount();
  const missedCalls = useUnseenCalls().count;
  const unseenActivity = useUnseenActivityCount();

  useOpenInvites();

  return (
    <Tabs.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Chats"
        getComponent={() => ChatsScreen}
        options={tab(t('chatList.title'), 'chat-bubble', unreadChats)}
      />
      <Tabs.Screen
        name="Calls"
        getComponent={() => CallsScreen}
        options={tab(t('calls.title'), 'call', missedCalls)}
      />
      <Tabs.Screen
        name="Moments"
        getComponent={() => MomentsScreen}
        options={tab(t('moments.title'), 'auto-awesome', unseenActivity)}
      />
      <Tabs.Screen
        name="Clips"
        getComponent={() => ClipsScreen}
        options={tab(t('clips.title'), 'play-circle')}
      />
      <Tabs.Screen name="Home" component={HomeTab} options={tab(t('home.title'), 'grid-view')} />
    </Tabs.Navigator>
  );
}

function HomeTab(): ReactNode {
  return (
    <HomeScreen>
      <Today />
    </HomeScreen>
  );
}

function tab(title: string, icon: IconName, badge = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badge,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'secondary'} />,
  };
}
