import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours } from '../config/theme';
import { AppText } from './AppText';

interface FactRowProps {
  label: string;
  value: string;
}

/** One line of a definition list, such as "Tool  Soft domed brush". */
export function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText colour={colours.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  label: { minWidth: 48 },
  value: { flex: 1, minWidth: 0 },
});
