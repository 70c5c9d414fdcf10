import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buildPlanSteps, formatStepCounts } from '../../domain/plan/planSteps';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectDisplay, selectGuidance } from '../../store/reviewSelectors';
import { showStep } from '../../store/reviewThunks';
import { updateDisplay, type ReviewScope } from '../../store/slices/reviewSlice';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../sheet/Sheet';
import { SheetFooter } from '../sheet/SheetFooter';
import { SheetHeader } from '../sheet/SheetHeader';
import { useSheetHost } from '../sheet/SheetHost';
import { SheetScrollView } from '../sheet/SheetScrollView';
import { GuidanceExplanation } from './GuidanceExplanation';
import { GuidanceList } from './GuidanceList';
import { StepCoaching } from './StepCoaching';
import { StepControls } from './StepControls';
import { StepHeader } from './StepHeader';

interface PlanPanelProps {
  scope: ReviewScope;
  title: string;
  /** A control beside "Undo all". */
  headerAction: ReactNode;
  /** Large controls before "Start step by step". */
  footerAction: ReactNode;
  /** Shown between the rows and the legend. */
  children?: ReactNode;
  /** Omitted for a panel that stays open. */
  onClose?: () => void;
}

/** The explanation panel of Live View and Plan detail: the list of items, or one step at a time. */
export function PlanPanel({
  scope,
  title,
  headerAction,
  footerAction,
  children,
  onClose,
}: PlanPanelProps): ReactElement {
  const dispatch = useStoreDispatch();
  const guidance = useStoreSelector(state => selectGuidance(state, scope));
  const { panelMode, selectedGuidanceIds, isUndone } = useStoreSelector(state =>
    selectDisplay(state, scope),
  );
  const { isNarrow } = useSheetHost();
  const [explainedId, setExplainedId] = useState<string | null>(null);

  const [selectedId] = selectedGuidanceIds;
  const steps = buildPlanSteps(guidance);
  const stepIndex = steps.findIndex(([item]) => item.id === selectedId);

  if (panelMode === 'steps' && stepIndex >= 0) {
    const [item] = steps[stepIndex];
    const isExplained = explainedId === item.id;
    const header = (
      <StepHeader steps={steps} stepIndex={stepIndex}>
        {item.colour !== 'mint' && (
          <Chip
            label="Why here?"
            isSelected={isExplained}
            onPress={() => setExplainedId(isExplained ? null : item.id)}
          />
        )}
      </StepHeader>
    );
    return (
      <Sheet label={title} header={header} onClose={onClose}>
        <SheetScrollView key={`${item.id}-${isExplained}`}>
          {isExplained ? (
            <GuidanceExplanation scope={scope} item={item} />
          ) : (
            <StepCoaching items={steps[stepIndex]} />
          )}
        </SheetScrollView>
        <StepControls
          steps={steps}
          stepIndex={stepIndex}
          onShowStep={nextItem => {
            setExplainedId(null);
            dispatch(showStep(scope, nextItem));
          }}
          onShowList={() => {
            setExplainedId(null);
            dispatch(updateDisplay({ scope, panelMode: 'list', selectedGuidanceIds: [] }));
          }}
        />
      </Sheet>
    );
  }

  const hasItems = guidance.length > 0;
  const header = (
    <SheetHeader
      isCompact={isNarrow}
      title={title}
      subtitle={hasItems ? formatStepCounts(guidance) : undefined}
    >
      {hasItems && (
        <Button
          label={isUndone ? 'Show again' : 'Undo all'}
          onPress={() =>
            dispatch(updateDisplay({ scope, isUndone: !isUndone, selectedGuidanceIds: [] }))
          }
          style={styles.undo}
        />
      )}
      {headerAction}
    </SheetHeader>
  );
  return (
    <Sheet label={title} header={header} onClose={onClose}>
      <GuidanceList scope={scope} guidance={guidance} selectedId={selectedId}>
        {children}
      </GuidanceList>
      <SheetFooter>
        {footerAction}
        {hasItems && (
          <Button
            label="Start step by step"
            variant="primary"
            onPress={() => dispatch(showStep(scope, guidance[0]))}
            style={styles.start}
          />
        )}
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  undo: { paddingHorizontal: 12 },
  start: { flex: 1, paddingHorizontal: 8 },
});
