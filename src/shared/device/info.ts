export interface DeviceInfo {
  /** What the list of signed-in devices calls this phone. */
  name: string;
  appVersion: string;
}
