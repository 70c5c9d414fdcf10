import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../../config/theme';
import { explainGuidance } from '../../domain/guidance/explanation';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import { useMeasuredSegments } from '../../hooks/useMeasuredSegments';
import type { ReviewScope } from '../../store/slices/reviewSlice';
import { AppText } from '../AppText';

interface GuidanceExplanationProps {
  scope: ReviewScope;
  item: Guidance;
}

/** The answer to "Why here?". Its measured lines are on the face while it is mounted. */
export function GuidanceExplanation({ scope, item }: GuidanceExplanationProps): ReactElement {
  const { summary, figures, segments, note } = useMemo(() => explainGuidance(item), [item]);
  useMeasuredSegments(scope, segments);
  return (
    <View testID="explanation" style={styles.explanation}>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible style={styles.figure}>
              <AppText variant="caption" colour={colours.textSecondary}>
                {label}
              </AppText>
              <AppText variant="subheading">{value}</AppText>
            </View>
          ))}
        </View>
      )}
      <AppText>{summary}</AppText>
      {note && (
        <AppText variant="caption" colour={colours.textSecondary}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: 8 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 8,
    borderRadius: radii.card,
    backgroundColor: colours.card,
  },
});
