import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colours, radii, sizes, typography } from '../config/theme';
import { formatCount } from '../domain/plan/planFields';
import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

interface CountedTextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  /** The accessible name. */
  label: string;
  characterCount: number;
  /** Shown but not enforced: the system's limit counts UTF-16 units and cuts pasted text. */
  characterLimit: number;
  error: string | null;
  /** Shown while there is no `error`. */
  hint?: string;
}

/** A text field with its error and a character counter underneath. */
export function CountedTextField({
  label,
  characterCount,
  characterLimit,
  error,
  hint,
  ...inputProps
}: CountedTextFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colours.textSecondary}
        cursorColor={colours.accent}
        disableFullscreenUI
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== null && styles.invalid,
        ]}
        {...inputProps}
      />
      <View style={styles.footer}>
        <LiveRegion announcement={error ?? undefined} style={styles.message}>
          <AppText variant="captionStrong" colour={error ? colours.danger : colours.textSecondary}>
            {error ?? hint}
          </AppText>
        </LiveRegion>
        <AppText
          variant="captionStrong"
          colour={characterCount > characterLimit ? colours.danger : colours.textSecondary}
          style={styles.counter}
        >
          {formatCount(characterCount)} / {formatCount(characterLimit)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1, gap: 8 },
  input: {
    minHeight: sizes.largeButton,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colours.track,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: typography.lead.fontFamily,
    fontSize: typography.lead.fontSize,
  },
  // On iOS a line height pushes the text of a single-line field off centre.
  multiline: {
    flexShrink: 1,
    height: 320,
    lineHeight: typography.lead.lineHeight,
    verticalAlign: 'top',
  },
  focused: { borderColor: colours.selected },
  invalid: { borderColor: colours.danger },
  footer: { flexDirection: 'row', gap: 12, paddingHorizontal: 4 },
  message: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
