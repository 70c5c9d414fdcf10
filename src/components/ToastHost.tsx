import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, shadows, sizes } from '../config/theme';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { hideToast } from '../store/slices/shellSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';

const TOAST_KINDS = {
  success: { icon: faCircleCheck, colour: colours.success, durationMs: 2500 },
  error: { icon: faCircleExclamation, colour: colours.danger, durationMs: 6000 },
};

/** Shows the message of the latest `showToast` action at the top of the app. */
export function ToastHost(): ReactElement {
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(state => state.shell.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      const timeoutId = setTimeout(() => dispatch(hideToast()), TOAST_KINDS[toast.kind].durationMs);
      return () => clearTimeout(timeoutId);
    }
  }, [dispatch, toast]);

  return (
    <LiveRegion announcement={toast?.message} style={[styles.host, { top: top + 12 }]}>
      {toast && (
        <View testID="toast" style={styles.toast}>
          <Icon
            icon={TOAST_KINDS[toast.kind].icon}
            colour={TOAST_KINDS[toast.kind].colour}
            size={20}
          />
          <AppText variant="label" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.sheet,
    backgroundColor: colours.raised,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
