import { faRulerCombined } from '@fortawesome/free-solid-svg-icons/faRulerCombined';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PairingButton } from '../../components/PairingButton';
import { DisplayModeSwitch } from '../../components/review/DisplayModeSwitch';
import { useSheetHost } from '../../components/sheet/SheetHost';
import { StatusChip } from '../../components/StatusChip';
import { colours } from '../../config/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectGuidance } from '../../store/reviewSelectors';
import { openSheet } from '../../store/slices/liveSlice';
import type { LiveStatus } from './useFaceTracking';
import { useFreezeControl } from './useFreezeControl';

interface LiveToolbarProps {
  status: keyof typeof STATUS_CHIPS;
  isSheetOpen: boolean;
}

const STATUS_CHIPS = {
  starting: { label: 'Starting', dotColour: colours.textSecondary },
  tracking: { label: 'Tracking', dotColour: colours.success },
  lowLight: { label: 'Low light', dotColour: colours.warning },
  lost: { label: 'Lost face', dotColour: colours.danger },
  frozen: { label: 'Frozen', dotColour: colours.text },
} satisfies Partial<Record<LiveStatus, object>>;

/** The content of Live View's `StageToolbar`. */
export function LiveToolbar({ status, isSheetOpen }: LiveToolbarProps): ReactElement {
  const dispatch = useStoreDispatch();
  const hasGuidance = useStoreSelector(state => selectGuidance(state, 'live').length > 0);
  const freezeControl = useFreezeControl(status);
  const isLargeText = useLargeText();
  const isCompact = useSheetHost().isNarrow || isLargeText;
  const modeSwitch = hasGuidance && <DisplayModeSwitch scope="live" />;

  return (
    <>
      <StatusChip {...STATUS_CHIPS[status]} />
      {(isSheetOpen || !isCompact) && modeSwitch}
      {isSheetOpen &&
        (isCompact ? (
          <IconButton {...freezeControl} background="floating" />
        ) : (
          <Button {...freezeControl} variant="floating" style={styles.freeze} />
        ))}
      {!isSheetOpen && (
        <View style={styles.tools}>
          <IconButton
            icon={faRulerCombined}
            label="Concordance"
            background="floating"
            onPress={() => dispatch(openSheet('concordance'))}
          />
          <PairingButton />
        </View>
      )}
      {!isSheetOpen && isCompact && modeSwitch && (
        <View style={styles.secondRow}>{modeSwitch}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  freeze: { gap: 4, paddingHorizontal: 12 },
  tools: { flexDirection: 'row', gap: 8 },
  secondRow: { width: '100%', flexDirection: 'row', pointerEvents: 'box-none' },
});
