import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, legendColours, legendTextColours, opacities, radii } from '../../config/theme';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import { getEffectName, getProductName, getRegionName } from '../../domain/guidance/phrases';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { LiveRegion } from '../LiveRegion';
import { useSheetHost } from '../sheet/SheetHost';
import { StepBadge } from './StepBadge';

interface StepHeaderProps {
  steps: Guidance[][];
  stepIndex: number;
  /** A control at the trailing edge. */
  children: ReactNode;
}

/** The progress bar and title of the current step. */
export function StepHeader({ steps, stepIndex, children }: StepHeaderProps): ReactElement {
  const { isNarrow } = useSheetHost();
  const isLargeText = useLargeText();
  const [item] = steps[stepIndex];
  const title = item.colour === 'mint' ? 'Mint areas' : getRegionName(item.region);
  const progressText = `Step ${stepIndex + 1} of ${steps.length}`;
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={progressText}
        aria-valuemin={0}
        aria-valuemax={steps.length}
        aria-valuenow={stepIndex + 1}
        style={styles.progress}
      >
        {steps.map(([{ id, colour }], index) => (
          <View
            key={id}
            style={[
              styles.segment,
              { backgroundColor: legendColours[colour] },
              index > stepIndex && styles.pendingSegment,
            ]}
          />
        ))}
      </View>
      <View style={styles.titleRow}>
        <StepBadge colour={item.colour} stepNumber={stepIndex + 1} />
        <LiveRegion
          announcement={`${progressText}: ${title}`}
          style={[styles.titles, isLargeText && styles.wideTitles]}
        >
          <AppText role="heading" variant={isNarrow ? 'subheading' : 'heading'}>
            {title}
          </AppText>
          <AppText variant="captionStrong" colour={colours.textSecondary}>
            <AppText variant="captionStrong" colour={legendTextColours[item.colour]}>
              {getEffectName(item.effect)}
            </AppText>{' '}
            · {getProductName(item.productCategory)}
          </AppText>
        </LiveRegion>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 4, marginBottom: 12 },
  segment: { flex: 1, height: 4, borderRadius: radii.round },
  pendingSegment: { opacity: opacities.dimmed },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
  wideTitles: { minWidth: '80%' },
});
