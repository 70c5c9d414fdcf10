import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radii, sizes } from '../../config/theme';
import { useStoreSelector } from '../../store/hooks';
import { selectDisplay, selectReviewContent } from '../../store/reviewSelectors';
import type { ReviewScope } from '../../store/slices/reviewSlice';
import { AppText } from '../AppText';
import { LiveRegion } from '../LiveRegion';
import { useSheetOcclusion } from '../sheet/SheetHost';

interface StageHintProps {
  scope: ReviewScope;
  /** Takes precedence over the hint about Effect view. */
  captureHint?: string;
  /** Height of the controls along the bottom edge while no sheet is open. */
  bottomInset?: number;
}

const HOLD_HINT_DURATION_MS = 5000;

/** One line of advice at the bottom of the visible part of a `ReviewStage`. */
export function StageHint({ scope, captureHint, bottomInset = 0 }: StageHintProps): ReactElement {
  const position = useSheetOcclusion() ?? { bottom: bottomInset, right: 0 };
  const isEffectShown = useStoreSelector(state => {
    const { guidance, viewState } = selectReviewContent(state, scope);
    return (
      guidance.length > 0 &&
      viewState.showPatches &&
      selectDisplay(state, scope).displayMode === 'effect'
    );
  });
  const [isHoldHintShown, setHoldHintShown] = useState(false);
  useEffect(() => {
    setHoldHintShown(isEffectShown);
    const timeoutId = setTimeout(() => setHoldHintShown(false), HOLD_HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isEffectShown]);

  const hint = captureHint ?? (isHoldHintShown ? 'Press and hold to see it bare' : undefined);
  return (
    <LiveRegion announcement={hint} style={[styles.container, position]}>
      {hint && (
        <AppText variant="captionStrong" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: 4,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colours.floating,
    textAlign: 'center',
  },
});
