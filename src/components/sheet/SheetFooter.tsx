import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '../../config/theme';
import { ScrollFade } from '../ScrollFade';

interface SheetFooterProps {
  children: ReactNode;
}

/** The row of large buttons that stays under a sheet's scrolling content. */
export function SheetFooter({ children }: SheetFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <ScrollFade colour={colours.sheet} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingTop: 4,
    paddingHorizontal: sizes.screenMargin,
  },
});
