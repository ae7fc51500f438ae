import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Attachment, Card, Case, Message, ReportTarget, RideCard } from '@tapri/contract';

import type { LocalFile } from '../device/media';

export type TabRoutes = {
  Chats: undefined;
  Calls: undefined;
  Moments: undefined;
  Clips: undefined;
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
  EditGroup: { conversationId: string };
  GroupLink: { conversationId: string };
  JoinGroup: { code: string };
  Balances: { conversationId: string };
  EveryonesBalances: { conversationId: string };
  /** One of the two is the member. */
  Settle: { conversationId: string; from: string; to: string; paise: number };
  AddMembers: { conversationId: string };
  ChatSearch: { conversationId: string };
  PickReaction: { message: Message };
  ReadBy: { message: Message };
  SendFiles: { conversationId: string; files: LocalFile[] };
  Starred: undefined;
  Archived: undefined;
  SharedFiles: { conversationId: string };
  Viewer: { files: Attachment[]; index: number };
  Call: undefined;
  NewCall: undefined;
  Friends: { list: 'received' } | undefined;
  Contacts: undefined;
  MemberProfile: { profileId: string };
  Activity: undefined;
  Moment: { postId: string };
  NewMoment: undefined;
  /** Without a file, it is words on a colour. */
  NewUpdate: { file?: LocalFile };
  Caption: { file: LocalFile };
  CloseFriends: undefined;
  /** A post that is stored, or one that still waits in the outbox. */
  EditPost: { postId: string } | { entryId: string };
  Comments: { postId: string };
  Visitors: { postId: string; visits: 'likes' | 'views' };
  Update: { postId: string };
  Clip: { postId: string };
  /** Another app's text and files, a clip, a card, or messages to forward. */
  Share: {
    body?: string;
    files?: LocalFile[];
    post_id?: string;
    card?: Card;
    originals?: Message[];
  };
  NewCard: { kind: Card['kind']; conversationId: string; source?: Card };
  Report: { target: ReportTarget; authorId?: string };
  Standing: undefined;
  Appeal: { sanctionId: string };
  Suspended: undefined;
  Moderation: undefined;
  Sanction: { item: Case };
  Review: { decisionId: string; outcome: 'undo' | 'uphold' };
  Settings: undefined;
  EditProfile: undefined;
  Privacy: undefined;
  Language: undefined;
  BlockedMembers: undefined;
  DataAndStorage: undefined;
  Devices: undefined;
  DownloadData: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  About: undefined;
  StoredData: undefined;
  NotificationSettings: undefined;
  NeverMiss: undefined;
  Investing: undefined;
  Prices: { search: string } | undefined;
  Faith: undefined;
  MiniApps: undefined;
  MiniApp: { title: string; url: string };
  Rides: Pick<RideCard, 'drop'> | undefined;
  Weather: undefined;
  Vitals: undefined;
  VitalsSettings: undefined;
  CheckIn: { day: string };
  Cycle: undefined;
  Symptoms: { day: string };
  Period: { day: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
