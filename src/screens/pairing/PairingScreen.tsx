import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../components/ScreenHeader';
import { sizes } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectPairSession, setPairingScreenOpen } from '../../store/slices/pairingSlice';
import { PairingActions } from './PairingActions';
import { PairingContent } from './PairingContent';
import { SessionProgress } from './SessionProgress';
import { useHasWifi } from './useHasWifi';

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>): ReactElement {
  const dispatch = useStoreDispatch();
  const session = useStoreSelector(selectPairSession);
  const hasWifi = useHasWifi();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    dispatch(setPairingScreenOpen(true));
    return () => {
      dispatch(setPairingScreenOpen(false));
    };
  }, [dispatch]);

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(bottom, sizes.screenMargin) }]}>
      <ScreenHeader title="Pair headset" onBack={navigation.goBack} />
      <View style={styles.column}>
        <SessionProgress session={session} />
        <PairingContent session={session} hasWifi={hasWifi} />
        <PairingActions session={session} hasWifi={hasWifi} onReturn={navigation.goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: sizes.screenMargin,
  },
});
