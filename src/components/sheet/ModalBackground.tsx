import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** The content under a `ModalSheet`. TalkBack knows no modal views, so it is hidden while covered. */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
