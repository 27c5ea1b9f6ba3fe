import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { syncRecords } from './service';

/** Brings in other devices' edits whenever the screen comes into view. Offline, it shows what is stored. */
export function useSyncOnFocus(): void {
  useFocusEffect(useCallback(() => void syncRecords().catch(() => undefined), []));
}
