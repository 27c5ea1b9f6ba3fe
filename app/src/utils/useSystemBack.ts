import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onBackButton } from '../services/backButton';

/** Lets Android's or the browser's Back step back inside a screen, where it would otherwise leave the app. */
export function useSystemBack(stepBack: (() => void) | false): void {
  useFocusEffect(
    useCallback(() => {
      if (!stepBack) return undefined;
      return onBackButton(() => {
        stepBack();
        return true;
      });
    }, [stepBack]),
  );
}
