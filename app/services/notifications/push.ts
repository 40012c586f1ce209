import type { AppNotification } from '../../../models/notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  notification: AppNotification;
  title: string;
  body: string | null;
}

/** The system's alerts. There is no push service: the app raises each one on the phone. */
export interface Push {
  getPermission(): Promise<PushPermission>;
  /**
   * Asks for permission unless the user has already answered, and with permission schedules the
   * background check. Android's settings list the alerts under `channelName`.
   */
  register(channelName: string): Promise<PushPermission>;
  /** Stops the background check and removes the alerts that are still shown. */
  unregister(): Promise<void>;
  show(message: PushMessage): Promise<void>;
  /** Calls `listener` when the user opens an alert, including one that launched the app. */
  onReceive(listener: (notification: AppNotification) => void): () => void;
}
