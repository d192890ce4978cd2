export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** Sets the one daily reminder to "HH:MM", replacing any other. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Calls back when the reminder is tapped, also if that launched the app. Returns a stop function. */
  onOpened(listener: () => void): () => void;
}
