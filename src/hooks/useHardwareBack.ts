import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes Android's back button to `onBack` while the caller's screen has focus. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (onBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
        return () => subscription.remove();
      }
    }, [onBack]),
  );
}
