import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Attachment } from '@tapri/contract';

import type { LocalFile } from '../device/media';

export type TabRoutes = {
  Chats: undefined;
  Calls: undefined;
  Home: undefined;
};

export type Routes = {
  SignIn: undefined;
  Code: { identifier: string };
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewChat: undefined;
  NewGroup: undefined;
  Conversation: { conversationId: string; messageId?: string };
  GroupInfo: { conversationId: string };
  AddMembers: { conversationId: string };
  ReadBy: { conversationId: string; messageId: string };
  SendFiles: { conversationId: string; files: LocalFile[]; replyToId?: string };
  Starred: undefined;
  Viewer: { files: Attachment[]; index: number };
  Call: undefined;
  NewCall: undefined;
  Friends: { list: 'received' } | undefined;
  Contacts: undefined;
  MemberProfile: { profileId: string };
  Settings: undefined;
  NotificationSettings: undefined;
  Investing: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
