/** The PIN, pattern, fingerprint or face that unlocks the phone. */
export interface ScreenLock {
  isSet(): Promise<boolean>;
  /** Shows the system's prompt. False when it is cancelled or failed. */
  confirmOwner(title: string): Promise<boolean>;
}
