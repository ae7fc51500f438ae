/** What Android and the phone's maker let the app do while it is closed. */
export interface BackgroundAccess {
  /** Whether the channels for messages and calls are both on. */
  hasChannelsOn: boolean;
  mayRingFullScreen: boolean;
  isBatteryOptimised: boolean;
  /** Whether the maker has a list of its own. No app can read whether it is on that list. */
  hasAutostartList: boolean;
}

export type BackgroundSetting = 'notifications' | 'fullScreen' | 'battery' | 'autostart';

export interface Background {
  /** Has the app woken after a reboot or an update, and about every 15 minutes. */
  setWaking(isOn: boolean): void;
  /** Set once, at launch. The phone stays awake for the handler, for up to 30 seconds. */
  onWake(handler: () => Promise<void>): void;
  readAccess(): Promise<BackgroundAccess>;
  openSetting(setting: BackgroundSetting): Promise<void>;
}
