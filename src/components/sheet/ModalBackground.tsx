import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** The content under a `ModalSheet`. TalkBack knows no modal views, so it is hidden while covered. */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactElement {
  // In a browser `aria-hidden` leaves controls focusable. The typings of `View` omit `inert`.
  const hidingProps = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View collapsable={false} style={styles.background} {...hidingProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
