import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { formatPlanDate, UNREADABLE_PLAN_NAME } from '../../domain/plan/planFields';
import type { Plan } from '../../domain/plan/planSchema';
import { useStoreDispatch } from '../../store/hooks';
import { exportPlan } from '../../store/planThunks';
import { ActionRow } from '../ActionRow';
import { RowGroup } from '../RowGroup';
import { ModalSheet } from '../sheet/ModalSheet';
import { DeletePlanPrompt } from './DeletePlanPrompt';
import { RenamePrompt } from './RenamePrompt';

interface PlanActionsProps {
  planId: string;
  /** Null for a plan that cannot be read, which can only be deleted. */
  plan: Pick<Plan, 'name' | 'createdAt'> | null;
  /** Given in the library, and adds "Open" and "Export TXT". */
  onOpen?: () => void;
  onClose: () => void;
  onDeleted?: () => void;
}

/** A plan's action sheet and the prompts that it leads to. It is open while it is mounted. */
export function PlanActions({
  planId,
  plan,
  onOpen,
  onClose,
  onDeleted,
}: PlanActionsProps): ReactElement {
  const dispatch = useStoreDispatch();
  const [prompt, setPrompt] = useState<'rename' | 'delete' | null>(null);

  if (prompt === 'rename' && plan) {
    return <RenamePrompt planId={planId} currentName={plan.name} onClose={onClose} />;
  }
  if (prompt === 'delete') {
    return (
      <DeletePlanPrompt planId={planId} name={plan?.name} onClose={onClose} onDeleted={onDeleted} />
    );
  }
  const closeAndRun = (runAction: () => void) => () => {
    onClose();
    runAction();
  };
  return (
    <ModalSheet
      title={plan?.name ?? UNREADABLE_PLAN_NAME}
      subtitle={plan ? formatPlanDate(plan.createdAt) : undefined}
      onClose={onClose}
    >
      <ScrollView>
        <RowGroup>
          {plan && onOpen && <ActionRow icon={faEye} label="Open" onPress={closeAndRun(onOpen)} />}
          {plan && <ActionRow icon={faPen} label="Rename" onPress={() => setPrompt('rename')} />}
          {plan && onOpen && (
            <ActionRow
              icon={faArrowUpFromBracket}
              label="Export TXT"
              onPress={closeAndRun(() => dispatch(exportPlan(planId)))}
            />
          )}
          <ActionRow
            icon={faTrashCan}
            label="Delete"
            variant="danger"
            onPress={() => setPrompt('delete')}
          />
        </RowGroup>
      </ScrollView>
    </ModalSheet>
  );
}
