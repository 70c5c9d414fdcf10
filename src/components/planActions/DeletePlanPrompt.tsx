import type { ReactElement } from 'react';
import { useStoreDispatch } from '../../store/hooks';
import { deletePlan } from '../../store/planThunks';
import { ConfirmationPrompt } from '../ConfirmationPrompt';

interface DeletePlanPromptProps {
  planId: string;
  /** Omitted for a plan that cannot be read. */
  name?: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePlanPrompt({
  planId,
  name,
  onClose,
  onDeleted,
}: DeletePlanPromptProps): ReactElement {
  const dispatch = useStoreDispatch();
  const confirmDeletion = async (): Promise<void> => {
    onClose();
    if (await dispatch(deletePlan(planId))) {
      onDeleted?.();
    }
  };
  // U+2068 and U+2069 keep a right-to-left name from reordering the sentence.
  const subject = name ? `“\u2068${name}\u2069”` : 'This plan';
  return (
    <ConfirmationPrompt
      title="Delete this plan?"
      message={`${subject} and its notes will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
