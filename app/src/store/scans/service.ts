import type { AppStore } from '..';
import { showError } from '../../services/prompts';
import { restoreScans, storeScans } from './persistence';
import { runQueue } from './queue';

export async function keepScansMoving(store: AppStore, userId: string): Promise<() => void> {
  await restoreScans(store, userId);
  const stops = [...storeScans(store, userId, showError), runQueue(store, userId)];
  return () => stops.forEach((stop) => stop());
}
