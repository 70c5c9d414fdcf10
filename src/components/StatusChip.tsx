import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes } from '../config/theme';
import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

interface StatusChipProps {
  label: string;
  dotColour?: string;
}

/** A read-only capsule over a picture. Changes of `label` are announced. */
export function StatusChip({ label, dotColour }: StatusChipProps): ReactElement {
  return (
    <LiveRegion announcement={label} style={styles.chip}>
      {dotColour && <View style={[styles.dot, { backgroundColor: dotColour }]} />}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    backgroundColor: colours.floating,
    pointerEvents: 'none',
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
