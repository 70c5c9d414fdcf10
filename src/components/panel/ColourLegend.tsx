import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, legendColours, radii } from '../../config/theme';
import { LEGEND, NOTICES } from '../../domain/guidance/phrases';
import { AppText } from '../AppText';

export const ColourLegend = memo((): ReactElement => (
  <View testID="legend" style={styles.legend}>
    <AppText role="heading" variant="subheading">
      {NOTICES.mapColours}
    </AppText>
    {LEGEND.map(({ colour, name, meaning }) => (
      <View key={colour} style={styles.entry}>
        <View style={[styles.dot, { backgroundColor: legendColours[colour] }]} />
        <AppText colour={colours.textSecondary} style={styles.meaning}>
          <AppText variant="label">{name}</AppText> · {meaning}
        </AppText>
      </View>
    ))}
    <AppText variant="caption" colour={colours.textSecondary}>
      {NOTICES.mapColoursDetail}
    </AppText>
  </View>
));

const styles = StyleSheet.create({
  legend: { gap: 8, paddingHorizontal: 4, paddingTop: 12 },
  entry: { flexDirection: 'row', gap: 8 },
  dot: { width: 12, height: 12, marginTop: 4, borderRadius: radii.round },
  meaning: { flex: 1 },
});
