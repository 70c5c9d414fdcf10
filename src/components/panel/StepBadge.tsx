import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, COMPACT_FONT_SCALE, legendColours, radii } from '../../config/theme';
import type { LegendColour } from '../../domain/guidance/guidanceSchema';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface StepBadgeProps {
  colour: LegendColour;
  /** Ignored for mint, which is unnumbered. */
  stepNumber: number;
}

/** An item's swatch, with the number that its badge on the face shows. */
export function StepBadge({ colour, stepNumber }: StepBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: legendColours[colour] }]}>
      {colour === 'mint' ? (
        <Icon icon={faLeaf} size={15} colour={colours.textInverse} />
      ) : (
        <AppText
          variant="label"
          colour={colours.textInverse}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {stepNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
