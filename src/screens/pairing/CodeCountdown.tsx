import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { colours } from '../../config/theme';
import { CODE_LIFETIME_MS } from '../../domain/pairing/pairSession';

interface CodeCountdownProps {
  startedAt: string;
}

/** Shorter than a second, so that timer drift never skips a number. */
const REFRESH_INTERVAL_MS = 250;
const WARNING_SECONDS = 20;

function getRemainingSeconds(startedAt: string): number {
  return Math.max(0, Math.ceil((Date.parse(startedAt) + CODE_LIFETIME_MS - Date.now()) / 1000));
}

export function CodeCountdown({ startedAt }: CodeCountdownProps): ReactElement {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(startedAt));
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(getRemainingSeconds(startedAt)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt]);
  return (
    <AppText
      role="timer"
      colour={seconds <= WARNING_SECONDS ? colours.warning : colours.textSecondary}
      style={styles.countdown}
    >
      Expires in {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
