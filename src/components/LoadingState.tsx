import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours } from '../config/theme';

interface LoadingStateProps {
  /** The accessible name. */
  label: string;
}

/** A spinner, centred in the space that its parent gives it. */
export function LoadingState({ label }: LoadingStateProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={colours.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 24 },
});
