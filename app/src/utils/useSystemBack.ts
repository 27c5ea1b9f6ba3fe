import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Lets Android's back button step back inside a screen, where it would otherwise leave the app. */
export function useSystemBack(stepBack: (() => void) | false): void {
  useFocusEffect(
    useCallback(() => {
      if (!stepBack || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => listener.remove();
    }, [stepBack]),
  );
}
