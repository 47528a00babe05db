interface FocusInterval {
  start: number;
  end: number;
}

/**
 * Evidence that the system held a call back. Neither method rejects: a failure means no evidence.
 */
export interface FocusService {
  /** Android: whether Do Not Disturb suppresses the notification channel now. False elsewhere. */
  isDoNotDisturbOn(channelId: string): Promise<boolean>;
  /**
   * iOS: the intervals in which the app's Focus filter is known to have been active, oldest first.
   * One that is still active ends at the time of this call. Empty elsewhere.
   */
  getFocusIntervals(): Promise<FocusInterval[]>;
}
