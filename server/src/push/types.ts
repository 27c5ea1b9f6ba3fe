export interface Push {
  title: string;
  body: string;
  /** Groups notifications on iOS, and is the channel on Android. */
  category: string;
  /** Handed to the app when the notification is tapped. */
  data: object;
}

export type PushOutcome =
  | { status: 'sent' }
  /** The token will never work again. */
  | { status: 'gone' }
  | { status: 'busy'; reason: string; retryAfterSeconds: number }
  | { status: 'refused'; reason: string };

export interface PushSender {
  send(token: string, push: Push): Promise<PushOutcome>;
  close(): Promise<void>;
}

export const PUSH_TIMEOUT_MS = 10_000;
