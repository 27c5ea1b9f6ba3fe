import type { Session } from '@outfit/contract';
import { createSignal } from '../utils/signal';
import { deleteSecret, readSecret, writeSecret } from './secrets';

const KEY = 'session';
const session = createSignal<Session | null>(null);
let writes = 0;

export const currentSession = session.get;
export const onSessionChange = session.subscribe;

export async function restoreSession(): Promise<void> {
  const writesBefore = writes;
  const stored = await readSecret(KEY);
  // A slow read must not undo a sign-out that overtook it.
  if (writes === writesBefore) session.set(stored ? (JSON.parse(stored) as Session) : null);
}

export async function setSession(next: Session | null): Promise<void> {
  writes++;
  await (next ? writeSecret(KEY, JSON.stringify(next)) : deleteSecret(KEY));
  session.set(next);
}

// In a browser, signing in or out in one tab does so in all.
globalThis.addEventListener?.('storage', ({ key }) => key === KEY && void restoreSession());
