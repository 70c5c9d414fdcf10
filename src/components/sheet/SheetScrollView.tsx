import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes } from '../../config/theme';

interface SheetScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling part of a `Sheet`, with its margins. */
export function SheetScrollView(props: SheetScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: sizes.screenMargin, paddingBottom: 12 },
});
