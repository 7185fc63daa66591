export interface CrashReporter {
  /** Follows the switch in Settings. Nothing is reported until it is turned on. */
  setEnabled(enabled: boolean): void;
  captureError(error: unknown): void;
}
