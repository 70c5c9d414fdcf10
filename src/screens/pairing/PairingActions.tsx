import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { colours } from '../../config/theme';
import { isSessionActive, type PairSession } from '../../domain/pairing/pairSession';
import { useStoreDispatch } from '../../store/hooks';
import { startPairing, stopPairing } from '../../store/slices/pairingSlice';

interface PairingActionsProps {
  session: PairSession;
  hasWifi: boolean;
  onReturn: () => void;
}

/** The fixed foot of Pair headset: "Stop" is always in view, and so is what "Start" agrees to. */
export function PairingActions({ session, hasWifi, onReturn }: PairingActionsProps): ReactElement {
  const dispatch = useStoreDispatch();
  const isActive = isSessionActive(session);
  const isWaiting = session.state === 'advertising';
  return (
    <View style={styles.actions}>
      {!isActive && (
        <View style={styles.row}>
          <Icon icon={faLockOpen} size={20} colour={colours.warning} />
          <AppText style={styles.disclosure}>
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
        {isActive ? (
          // Disabled at first, so that a double tap on "Start pairing" does not leave the QR.
          <Button
            label={isWaiting ? 'Waiting for headset' : 'Back to the face'}
            variant={isWaiting ? 'secondary' : 'primary'}
            isLarge
            disabled={isWaiting}
            onPress={onReturn}
            style={styles.main}
          />
        ) : (
          <Button
            label="Start pairing"
            variant="primary"
            disabled={!hasWifi}
            onPress={() => dispatch(startPairing())}
            style={styles.main}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
  disclosure: { flex: 1 },
  buttons: { flexWrap: 'wrap', gap: 8, paddingHorizontal: 0 },
  stop: { minWidth: 104 },
  main: { flexGrow: 1 },
});
