import type { PushPlatform } from '@outfit/contract';
import type { Reminder } from './reminders';
import type { Message, Subject } from './subjects';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The device's own notifications. What a browser cannot do is left out of its version. */
export interface NotificationSystem {
  /** Nothing where the device has no notifications at all. */
  permission(): Promise<Permission | undefined>;
  ask(): Promise<unknown>;
  openSettings(): void;
  /** Makes these the only scheduled reminders. */
  schedule?(reminders: Reminder[]): Promise<void>;
  pushAddress?(): Promise<{ platform: PushPlatform; token: string }>;
  /** Tells of a message that has just begun to wait in the app. */
  announce?(message: Message, onTap: () => void): void;
  /** Reports taps, the one that launched the app included. */
  listen?(onTap: (subject: Subject) => void): () => void;
  /** Removes all that is shown or scheduled, and stops pushes. */
  withdraw?(): Promise<void>;
}
