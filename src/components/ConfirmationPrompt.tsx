import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { colours, durationsMs, radii, sizes } from '../config/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmationPromptProps {
  title: string;
  message?: string;
  /** Shown under the message, for example a text field. */
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A centred modal question. It is open for as long as it is mounted. */
export function ConfirmationPrompt({
  title,
  message,
  children,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: ConfirmationPromptProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      // The library reads a duration of 0 as "use the default".
      animationInTiming={isMotionReduced ? 1 : durationsMs.short}
      backdropTransitionInTiming={isMotionReduced ? 1 : durationsMs.short}
      onBackButtonPress={onCancel}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          // An accidental tap must not discard typed text.
          onPress={children ? undefined : () => onCancel()}
          style={styles.scrim}
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView
          style={styles.card}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText role="heading" variant="heading" style={styles.centred}>
            {title}
          </AppText>
          {message && (
            <AppText colour={colours.textSecondary} style={styles.centred}>
              {message}
            </AppText>
          )}
          {children}
          <View style={styles.actions}>
            <Button label="Cancel" isLarge onPress={onCancel} style={styles.action} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLarge
              disabled={isConfirmDisabled}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radii.dialog,
    backgroundColor: colours.raised,
  },
  content: { gap: 12, padding: 20 },
  centred: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  action: { flexGrow: 1, minWidth: '45%' },
});
