import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScrollFade } from '../../components/ScrollFade';
import { colours, COMPACT_FONT_SCALE } from '../../config/theme';
import { isSessionActive, type PairSession } from '../../domain/pairing/pairSession';
import { useStoreDispatch } from '../../store/hooks';
import { startPairing, stopPairing } from '../../store/slices/pairingSlice';

interface PairingActionsProps {
  session: PairSession;
  hasWifi: boolean;
  onReturn: () => void;
}

/** The fixed footer of Pair headset: "Stop" is always in view, and so is what "Start" agrees to. */
export function PairingActions({ session, hasWifi, onReturn }: PairingActionsProps): ReactElement {
  const dispatch = useStoreDispatch();
  const isActive = isSessionActive(session);
  const isWaiting = session.state === 'advertising';
  return (
    <View style={styles.actions}>
      <ScrollFade colour={colours.screen} />
      {!isActive && (
        <View style={styles.row}>
          <Icon icon={faLockOpen} size={20} colour={colours.warning} />
          <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.fill}>
            Your plan and face shape will travel unencrypted on this Wi-Fi.
          </AppText>
        </View>
      )}
      <View style={[styles.row, styles.buttons]}>
        <Button
          label="Stop"
          icon={faStop}
          isLarge
          disabled={!isActive}
          onPress={() => dispatch(stopPairing())}
          style={styles.stop}
        />
        {isWaiting && (
          <AppText colour={colours.textSecondary} style={styles.waiting}>
            Waiting for headset…
          </AppText>
        )}
        {isActive && !isWaiting && (
          <Button
            label="Back to the face"
            variant="primary"
            onPress={onReturn}
            style={styles.fill}
          />
        )}
        {!isActive && (
          <Button
            label="Start pairing"
            variant="primary"
            disabled={!hasWifi}
            onPress={() => dispatch(startPairing())}
            style={styles.fill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
  buttons: { gap: 8, paddingHorizontal: 0 },
  stop: { minWidth: 104 },
  fill: { flex: 1 },
  waiting: { flex: 1, textAlign: 'center' },
});
