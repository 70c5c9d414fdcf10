import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PlanPanel } from '../../components/panel/PlanPanel';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { exportPlan } from '../../store/planThunks';
import { selectNotesError, type OpenPlan } from '../../store/slices/plansSlice';
import { PlanFacts } from './PlanFacts';

interface SavedPlanPanelProps {
  plan: OpenPlan;
  onOpenNotes: () => void;
}

const UNSAVED_NOTES_BUTTON = {
  variant: 'danger',
  icon: faCircleExclamation,
  accessibilityLabel: 'Notes, not saved',
} as const;

/** The panel of a saved plan, which adds Notes and Export TXT. */
export function SavedPlanPanel({ plan, onOpenNotes }: SavedPlanPanelProps): ReactElement {
  const dispatch = useStoreDispatch();
  const hasUnsavedNotes = useStoreSelector(state => selectNotesError(state, plan.id) !== null);
  return (
    <PlanPanel
      scope="saved"
      title={plan.name}
      headerAction={
        <Button
          label="Notes"
          onPress={onOpenNotes}
          {...(hasUnsavedNotes && UNSAVED_NOTES_BUTTON)}
        />
      }
      footerAction={
        <Button label="Export TXT" isLarge onPress={() => dispatch(exportPlan(plan.id))} />
      }
    >
      <PlanFacts plan={plan} />
    </PlanPanel>
  );
}
