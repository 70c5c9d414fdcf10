import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PairingButton } from '../../components/PairingButton';
import { PlanActions } from '../../components/planActions/PlanActions';
import { DisplayModeSwitch } from '../../components/review/DisplayModeSwitch';
import { ReviewStage } from '../../components/review/ReviewStage';
import { StageHint } from '../../components/review/StageHint';
import { ModalBackground } from '../../components/sheet/ModalBackground';
import { SheetHost } from '../../components/sheet/SheetHost';
import { StageToolbar } from '../../components/stage/StageToolbar';
import { StreamingIndicator } from '../../components/StreamingIndicator';
import { createFrontalFrame } from '../../domain/geometry/frontalFrame';
import { decodeMeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { createObservable } from '../../domain/observable';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useStoreSelector } from '../../store/hooks';
import { selectDisplay } from '../../store/reviewSelectors';
import type { OpenPlan } from '../../store/slices/plansSlice';
import { NotesSheet } from './NotesSheet';
import { SavedPlanPanel } from './SavedPlanPanel';

interface SavedPlanReviewProps {
  plan: OpenPlan;
  onBack: () => void;
}

export function SavedPlanReview({ plan, onBack }: SavedPlanReviewProps): ReactElement {
  const [toolbarSize, onToolbarLayout] = useLayoutSize();
  const [activeSheet, setActiveSheet] = useState<'actions' | 'notes' | null>(null);
  const frames = useMemo(
    () => createObservable(createFrontalFrame(decodeMeshSnapshot(plan.meshSnapshot).vertices)),
    [plan.meshSnapshot],
  );
  const panelMode = useStoreSelector(state => selectDisplay(state, 'saved').panelMode);
  useWakeLock(useIsFocused() && panelMode === 'steps');
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <SheetHost>
      <ModalBackground isCovered={activeSheet !== null}>
        <ReviewStage
          scope="saved"
          label={`Face chart of ${plan.name}`}
          frames={frames}
          topInset={toolbarSize?.height}
        />
        <StageToolbar onLayout={onToolbarLayout}>
          <IconButton icon={faChevronLeft} label="Back" background="floating" onPress={onBack} />
          <DisplayModeSwitch scope="saved" />
          <View style={styles.tools}>
            <PairingButton />
            <IconButton
              icon={faEllipsis}
              label="Plan actions"
              background="floating"
              onPress={() => setActiveSheet('actions')}
            />
          </View>
          <StreamingIndicator />
        </StageToolbar>
        <StageHint scope="saved" />
        <SavedPlanPanel plan={plan} onOpenNotes={() => setActiveSheet('notes')} />
      </ModalBackground>
      {activeSheet === 'notes' && <NotesSheet planId={plan.id} onClose={closeSheet} />}
      {activeSheet === 'actions' && (
        <PlanActions planId={plan.id} plan={plan} onClose={closeSheet} onDeleted={onBack} />
      )}
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: 8 },
});
