import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useSheetHost } from '../../components/sheet/SheetHost';
import { useStoreDispatch } from '../../store/hooks';
import { runAutoCorrect } from '../../store/liveThunks';
import { hasUsableFace, type LiveStatus } from './useFaceTracking';

interface AutoCorrectButtonProps {
  status: LiveStatus;
}

export function AutoCorrectButton({ status }: AutoCorrectButtonProps): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <Button
      label="AutoCorrect"
      variant="primary"
      icon={useSheetHost().isNarrow ? undefined : faWandMagicSparkles}
      disabled={!hasUsableFace(status)}
      onPress={() => dispatch(runAutoCorrect())}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
