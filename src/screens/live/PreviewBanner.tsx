import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LiveRegion } from '../../components/LiveRegion';
import { colours, radii } from '../../config/theme';
import type { Effect } from '../../domain/guidance/guidanceSchema';
import { getEffectName } from '../../domain/guidance/phrases';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLargeText } from '../../hooks/useLargeText';
import { useStoreDispatch } from '../../store/hooks';
import { endPreview } from '../../store/slices/liveSlice';

interface PreviewBannerProps {
  effect: Effect;
}

/** Says that a lesson's principle is on the face in place of the plan. */
export function PreviewBanner({ effect }: PreviewBannerProps): ReactElement {
  const dispatch = useStoreDispatch();
  const title = `Preview: ${getEffectName(effect)}`;
  const onEnd = useCallback(() => dispatch(endPreview()), [dispatch]);
  useHardwareBack(onEnd);
  return (
    <View style={styles.banner}>
      <LiveRegion announcement={title} style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {!useLargeText() && (
          <AppText variant="caption" colour={colours.textSecondary}>
            Your plan is unchanged
          </AppText>
        )}
      </LiveRegion>
      <Button label="End preview" onPress={onEnd} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 4,
    paddingLeft: 20,
    borderRadius: radii.sheet + 2,
    backgroundColor: colours.raised,
  },
  text: { flex: 1 },
});
