import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LiveRegion } from '../../components/LiveRegion';
import { PAIRING_STATES } from '../../config/pairing';
import { colours, radii } from '../../config/theme';
import type { PairSession } from '../../domain/pairing/pairSession';
import { CodeCountdown } from './CodeCountdown';

interface SessionProgressProps {
  session: PairSession;
}

const ACTIVE_STATES: PairSession['state'][] = ['advertising', 'connected', 'streaming'];

/** The session's state in words, over a bar with one segment for each active state. */
export function SessionProgress({ session }: SessionProgressProps): ReactElement {
  const { label, dotColour } = PAIRING_STATES[session.state];
  const stateIndex = ACTIVE_STATES.indexOf(session.state);
  const fill = { backgroundColor: dotColour };
  return (
    <View style={styles.progress}>
      <View style={[styles.row, styles.labels]}>
        <LiveRegion announcement={label} style={styles.row}>
          <View style={[styles.dot, fill]} />
          <AppText testID="pairing-state" variant="label">
            {label}
          </AppText>
        </LiveRegion>
        {session.state === 'advertising' && <CodeCountdown startedAt={session.startedAt} />}
      </View>
      <View aria-hidden style={styles.row}>
        {ACTIVE_STATES.map((state, index) => (
          <View key={state} style={[styles.segment, index <= stateIndex && fill]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between' },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colours.control },
});
