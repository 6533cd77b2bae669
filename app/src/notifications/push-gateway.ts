/** What a tap on a reminder opens. */
export type Destination = { screen: 'Plan' | 'Meeting'; id: string } | { screen: 'Todos' | 'Home' };

export interface Reminder {
  /** Scheduling a reminder replaces any other of the same id. */
  id: string;
  title: string;
  body: string;
  when: 'now' | { at: string } | { dailyAtHour: number };
  opens: Destination;
}

/** `unsupported` is a browser, which cannot schedule notifications. */
export type NotificationPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

/** How reminders reach a person. A version on a push vendor would implement the same. */
export interface PushGateway {
  /**
   * Ties this device to the recipient whom `token` names, or with `null` to nobody. Whatever was
   * scheduled or shown for another recipient is removed.
   */
  register(token: string | null): Promise<void>;
  /** Does nothing without the permission. */
  schedule(reminder: Reminder): Promise<void>;
  /** Hears of each tapped reminder, also the one that started the app. Returns how to stop. */
  onReceive(handler: (reminder: Reminder) => void): () => void;
  /** The reminders that are still to come. */
  scheduled(): Promise<Reminder[]>;
  /** Removes a reminder, whether it is still to come or already shown. */
  cancel(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
}
