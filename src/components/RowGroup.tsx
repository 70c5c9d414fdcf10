import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../config/theme';
import { AppText } from './AppText';

interface RowGroupProps {
  title?: string;
  /** Shown under the card. */
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="label" colour={colours.textSecondary} style={styles.text}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {footnote && (
        <AppText variant="caption" colour={colours.textSecondary} style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  text: { paddingHorizontal: 4 },
  card: { paddingHorizontal: 16, borderRadius: radii.card, backgroundColor: colours.card },
  divided: { borderTopWidth: 1, borderTopColor: colours.divider },
});
