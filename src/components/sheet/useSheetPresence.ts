import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { durationsMs } from '../../config/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStoreDispatch } from '../../store/hooks';
import { setSheetOpen } from '../../store/slices/shellSlice';

interface SheetPresence {
  /** Distance from the sheet's resting position, in points. */
  offset: Animated.Value;
  /** Animates `offset` to 0. */
  settleSheet: () => void;
}

const SLIDE_DISTANCE = 280;

/** Slides a sheet in, hides the tab bar under it and routes Android's back button to `onClose`. */
export function useSheetPresence(onClose: (() => void) | undefined): SheetPresence {
  const dispatch = useStoreDispatch();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  const settleSheet = useCallback(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: isMotionReduced ? 0 : durationsMs.standard,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset, isMotionReduced]);
  useEffect(settleSheet, [settleSheet]);

  useFocusEffect(
    useCallback(() => {
      dispatch(setSheetOpen(true));
      return () => {
        dispatch(setSheetOpen(false));
      };
    }, [dispatch]),
  );
  useHardwareBack(onClose);

  return { offset, settleSheet };
}
