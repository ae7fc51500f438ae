export interface DeviceInfo {
  /** What the list of signed-in devices calls this phone. */
  name: string;
  appVersion: string;
  /** The app's page in its store, where the app can work that out. */
  storeUrl?: string;
}
