import { NativeModules } from 'react-native';

import type { Shares } from '@shared/device/shares';

/** Our own Kotlin modules, in `android/app/src/main/java`. iOS has none of them. */
interface AndroidModules {
  AppLauncher: { launch(packageName: string): Promise<boolean> };
  Background: {
    setWaking(isOn: boolean): void;
    letSleep(): void;
    createRingChannel(id: string, name: string): void;
    mayRingFullScreen(): Promise<boolean>;
    openFullScreenSetting(): Promise<void>;
  };
  Shares: Shares;
}

export const androidModules = NativeModules as AndroidModules;
