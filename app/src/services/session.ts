import type { Session } from '@outfit/contract';
import { createSignal } from '../utils/signal';
import { deleteSecret, readSecret, writeSecret } from './secrets';

const KEY = 'session';
const session = createSignal<Session | null>(null);

export const currentSession = session.get;
export const onSessionChange = session.subscribe;

export async function restoreSession(): Promise<void> {
  const stored = await readSecret(KEY);
  session.set(stored ? (JSON.parse(stored) as Session) : null);
}

export async function setSession(next: Session | null): Promise<void> {
  await (next ? writeSecret(KEY, JSON.stringify(next)) : deleteSecret(KEY));
  session.set(next);
}
