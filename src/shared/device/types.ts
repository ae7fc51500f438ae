import type { ComponentType } from 'react';

import type { Background } from './background';
import type { CallAudio, Calling } from './calling';
import type { ForegroundService } from './foregroundService';
import type { DeviceInfo } from './info';
import type { Live } from './live';
import type { Locale } from './locale';
import type { Locator, PinMapProps } from './location';
import type { Files, Pickers, Shrinker, VideoProps } from './media';
import type { Notifications, Push } from './notifications';
import type { Recorder } from './recorder';
import type { ScreenLock } from './screenLock';
import type { Shares } from './shares';
import type { WebViewProps } from './webView';

export interface NetworkState {
  /** Whether the phone is on any network. */
  isOnline: boolean;
  /** The system finds no internet there, as behind a Wi-Fi sign-in page. It can be wrong. */
  lacksInternet?: boolean;
  /** Such as `wifi` or `cellular`. Open connections do not survive a change of it. */
  kind: string;
}

export interface SecureStore {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export type Permission = 'camera' | 'contacts' | 'gallery' | 'microphone';

export interface Permissions {
  /** Asks if it has to, and says whether the app now has the permission. */
  request(permission: Permission): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Contacts {
  readPhoneNumbers(): Promise<string[]>;
}

export interface Links {
  open(url: string): Promise<void>;
  /** Opens another company's app, or failing that its site. */
  openApp(app: { url: string; android_package: string | null }): Promise<void>;
  /** Offers some text to other apps. */
  shareText(text: string): Promise<void>;
  /** Reports the link that launched the app, if one did, and each that opens it later. */
  onIncoming(listener: (url: string) => void): () => void;
}

export interface DatePickerProps {
  /** Days are local dates, as `YYYY-MM-DD`. */
  day: string;
  latestDay: string;
  title: string;
  onPick: (day: string) => void;
  onDismiss: () => void;
}

export interface TimePickerProps {
  /** Only its hour and minute count. */
  time: Date;
  title: string;
  onPick: (time: Date) => void;
  onDismiss: () => void;
}

/** All that the app asks of the phone. An entry hands in the real one or a stand-in. */
export interface Device {
  network: Live<NetworkState>;
  lifecycle: Live<{ isInFront: boolean }>;
  locale: Locale;
  info: DeviceInfo;
  clipboard: { copy(text: string): void };
  splash: { hide(): void };
  screenLock: ScreenLock;
  haptics: { tick(): void };
  pickers: Pickers;
  files: Files;
  shrinker: Shrinker;
  recorder: Recorder;
  Video: ComponentType<VideoProps>;
  secureStore: SecureStore;
  /** Holds the token of a member who has signed out, until the server has been told. */
  farewellStore: SecureStore;
  storage: KeyValueStore;
  historyStorage: KeyValueStore;
  permissions: Permissions;
  contacts: Contacts;
  links: Links;
  shares: Shares;
  calling: Calling;
  callAudio: CallAudio;
  /** On iOS a hold does nothing. */
  foregroundService: ForegroundService;
  /** Null on iOS, which suspends an app that is closed. */
  background: Background | null;
  notifications: Notifications;
  push: Push;
  locator: Locator;
  /** Null on a build that cannot show a map. */
  PinMap: ComponentType<PinMapProps> | null;
  /** Each is open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
