import { createSignal } from '../../utils/signal';
import { system } from './system';
import type { Permission } from './systemTypes';

export const permission = createSignal<Permission | undefined>(undefined);

export async function checkPermission(): Promise<void> {
  const status = await system.permission();
  if (status !== permission.get()) permission.set(status);
}

export async function askPermission(): Promise<void> {
  await system.ask();
  await checkPermission();
}
