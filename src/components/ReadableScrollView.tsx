import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../config/theme';

interface ReadableScrollViewProps {
  /** Height of whatever covers the bottom edge: the tab bar or the home indicator. */
  bottomInset: number;
  children: ReactNode;
}

/** One scrolling column, centred on a tablet. */
export function ReadableScrollView({
  bottomInset,
  children,
}: ReadableScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.column, { paddingBottom: bottomInset + sizes.screenMargin }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: 20,
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingTop: 4,
    paddingHorizontal: sizes.screenMargin,
  },
});
