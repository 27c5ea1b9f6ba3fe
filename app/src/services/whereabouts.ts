import type { Whereabouts } from '@outfit/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

type Coordinates = { [Axis in keyof Whereabouts & ('latitude' | 'longitude')]?: number };

const MAX_AGE_MS = 30 * 60_000;
const PATIENCE_MS = 4000;

/** About a kilometre: enough for a forecast, and nobody's address. */
const coarse = (degrees: number): number => Math.round(degrees * 100) / 100;

async function locate(): Promise<Coordinates> {
  if (!(await getForegroundPermissionsAsync()).granted) return {};
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
  return { latitude: coarse(coords.latitude), longitude: coarse(coords.longitude) };
}

/** The device's place if location is already allowed; otherwise nothing, and the server takes the profile's city. */
export function knownWhereabouts(): Promise<Coordinates> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({}), PATIENCE_MS);
    locate()
      .then(resolve, () => resolve({}))
      .finally(() => clearTimeout(timer));
  });
}

export async function canAskForLocation(): Promise<boolean> {
  const permission = await getForegroundPermissionsAsync().catch(() => undefined);
  return permission?.status === 'undetermined';
}

export async function askForLocation(): Promise<void> {
  await requestForegroundPermissionsAsync().catch(() => undefined);
}
