import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanActions } from '../../components/planActions/PlanActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ModalBackground } from '../../components/sheet/ModalBackground';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { retryUnsavedNotes } from '../../store/notesThunks';
import { loadPlanPage } from '../../store/planThunks';
import { clearLibrary } from '../../store/slices/plansSlice';
import { PlanGrid } from './PlanGrid';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactElement {
  const dispatch = useStoreDispatch();
  const { status, summaries, totalCount } = useStoreSelector(state => state.plans.library);
  const isInBackground = useStoreSelector(state => state.shell.isInBackground);
  const [gridSize, onGridLayout] = useLayoutSize();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSummary = summaries.find(({ id }) => id === selectedId);

  useEffect(() => {
    if (status === 'loading') {
      dispatch(loadPlanPage());
    }
  }, [dispatch, status]);
  useEffect(
    () => () => {
      dispatch(clearLibrary());
    },
    [dispatch],
  );
  // This screen stays mounted under Plan detail, and users leave the app to free some space.
  useEffect(() => {
    dispatch(retryUnsavedNotes());
  }, [dispatch, isInBackground]);

  const openPlan = useCallback(
    (planId: string) => navigation.navigate('PlanDetail', { planId }),
    [navigation],
  );

  return (
    <>
      <ModalBackground isCovered={selectedSummary !== undefined}>
        <ScreenHeader
          title="Plans"
          subtitle={totalCount > 0 ? `${totalCount} saved on this device` : undefined}
        />
        <View style={styles.fill} onLayout={onGridLayout}>
          {gridSize && <PlanGrid {...gridSize} onOpen={openPlan} onShowActions={setSelectedId} />}
        </View>
      </ModalBackground>
      {selectedSummary && (
        <PlanActions
          planId={selectedSummary.id}
          plan={selectedSummary.isReadable ? selectedSummary : null}
          onOpen={() => openPlan(selectedSummary.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
