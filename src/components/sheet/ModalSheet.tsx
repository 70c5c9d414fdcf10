import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, sizes } from '../../config/theme';
import { SheetHeader } from './SheetHeader';
import { useSheetOcclusion } from './SheetHost';
import { useSheetPresence } from './useSheetPresence';

interface ModalSheetProps {
  title: string;
  subtitle?: string;
  /** A control before the close button. */
  headerAction?: ReactNode;
  children: ReactNode;
  /** True when a child takes the focus itself. */
  hasAutoFocus?: boolean;
  onClose: () => void;
}

/**
 * A sheet over a dimmed screen, which stays above the keyboard. It is open while it is mounted.
 * It is no native modal, because iOS presents no share sheet or dialog while one is closing.
 */
export function ModalSheet({
  title,
  subtitle,
  headerAction,
  children,
  hasAutoFocus,
  onClose,
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { offset } = useSheetPresence(onClose);
  const occlusion = useSheetOcclusion();
  const dialog = useRef<View>(null);

  useEffect(() => {
    if (!hasAutoFocus) {
      dialog.current?.focus();
    }
  }, [hasAutoFocus]);

  // `View` supports this prop, but its typings omit it. A text field stops the bubbling phase.
  const keyboardProps = {
    onKeyDownCapture: ({ nativeEvent }: NativeSyntheticEvent<{ key: string }>) =>
      nativeEvent.key === 'Escape' && onClose(),
  };
  const position = {
    // Over an open `Sheet` or side panel it takes the same width, which leaves the face in view.
    maxWidth: occlusion ? occlusion.right || undefined : sizes.readableWidth,
    marginTop: insets.top + 12,
    paddingBottom: Math.max(insets.bottom, sizes.screenMargin),
    transform: [{ translateY: offset }],
  };
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={styles.dialog}
      {...keyboardProps}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      {/* An edge-to-edge Android window is not resized by the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[styles.sheet, occlusion && styles.trailing, position]}>
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose}>
            {headerAction}
          </SheetHeader>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    paddingTop: sizes.screenMargin,
    paddingHorizontal: sizes.screenMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.sheet,
  },
  trailing: { alignSelf: 'flex-end' },
});
