import { Platform } from 'react-native';
import { storage } from './storage';

const KEY = 'device/serverAddress';
let address = Platform.OS === 'web' ? location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');

/** Empty until a phone has been pointed at a server. */
export const serverAddress = (): string => address;

export async function restoreServerAddress(): Promise<void> {
  address = (await storage.read<string>(KEY)) ?? address;
}

export async function setServerAddress(next: string): Promise<void> {
  await storage.write({ [KEY]: next });
  address = next;
}
