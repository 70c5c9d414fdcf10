import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faVrCardboard } from '@fortawesome/free-solid-svg-icons/faVrCardboard';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAIRING_STATES } from '../config/pairing';
import { colours, radii } from '../config/theme';
import { isSessionActive } from '../domain/pairing/pairSession';
import type { StackNavigation } from '../navigation/routes';
import { useStoreSelector } from '../store/hooks';
import { selectPairSession } from '../store/slices/pairingSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Touchable } from './Touchable';

const LABELS = {
  advertising: 'Waiting for headset',
  connected: 'Headset connected',
  streaming: 'Streaming to headset',
};

/** A row of its own in a `StageToolbar` while a session is open. It leads to Pair headset. */
export function StreamingIndicator(): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const session = useStoreSelector(selectPairSession);
  if (!isSessionActive(session)) {
    return null;
  }
  const label = LABELS[session.state];
  return (
    <LiveRegion announcement={label} style={styles.row}>
      <Touchable onPress={() => navigation.navigate('Pairing')} style={styles.target}>
        <View style={styles.capsule}>
          <Icon icon={faVrCardboard} size={16} colour={PAIRING_STATES[session.state].dotColour} />
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
          <Icon icon={faChevronRight} size={10} colour={colours.textSecondary} />
        </View>
      </Touchable>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', pointerEvents: 'box-none' },
  target: { flexShrink: 1, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.round,
    backgroundColor: colours.floating,
  },
  label: { flexShrink: 1 },
});
