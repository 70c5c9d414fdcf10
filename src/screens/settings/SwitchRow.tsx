import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colours, radii } from '../../config/theme';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target; the system's switch is only 31 pt high. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText variant="subheading" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  track: { width: 48, padding: 2, borderRadius: radii.round, backgroundColor: colours.track },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colours.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colours.selected },
});
