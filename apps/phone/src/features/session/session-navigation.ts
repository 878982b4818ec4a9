export interface SessionNavigation {
  /** Returns to the App Picker. */
  onExit(): void;
  /** Leaves the host. */
  onDisconnect(): void;
  /** Leaves the host and opens the scanner. */
  onPairAgain(): void;
}
