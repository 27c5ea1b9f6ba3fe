import { Platform } from 'react-native';
import { createSignal, useSignal } from '../utils/signal';
import { readSecret, writeSecret } from './secrets';

// Kept beside the tokens. On iOS those outlive a reinstall, and must never be sent to another server.
const KEY = 'serverAddress';
const address = createSignal(
  Platform.OS === 'web' ? location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
);

/** Empty until a phone has been pointed at a server. */
export const serverAddress = address.get;
export const useServerAddress = (): string => useSignal(address);

export async function restoreServerAddress(): Promise<void> {
  address.set((await readSecret(KEY)) ?? address.get());
}

export async function setServerAddress(next: string): Promise<void> {
  await writeSecret(KEY, next);
  address.set(next);
}
