import { useState, type ReactElement } from 'react';
import {
  countCodePoints,
  findNameError,
  MAX_NAME_LENGTH,
  normaliseName,
} from '../../domain/plan/planFields';
import { useStoreDispatch } from '../../store/hooks';
import { renamePlan } from '../../store/planThunks';
import { ConfirmationPrompt } from '../ConfirmationPrompt';
import { CountedTextField } from '../CountedTextField';

interface RenamePromptProps {
  planId: string;
  currentName: string;
  onClose: () => void;
}

/** Stays open, with the typed name, until that name is stored or the user cancels. */
export function RenamePrompt({ planId, currentName, onClose }: RenamePromptProps): ReactElement {
  const dispatch = useStoreDispatch();
  const [text, setText] = useState(currentName);
  const [saveError, setSaveError] = useState<string | null>(null);
  const name = normaliseName(text);
  const nameError = findNameError(name);

  const submitName = async (): Promise<void> => {
    if (nameError) {
      return;
    }
    const error = name === currentName ? null : await dispatch(renamePlan(planId, name));
    setSaveError(error);
    if (!error) {
      onClose();
    }
  };

  return (
    <ConfirmationPrompt
      title="Rename plan"
      confirmLabel="Save"
      isConfirmDisabled={nameError !== null}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <CountedTextField
        label="Plan name"
        placeholder="Plan name"
        value={text}
        characterCount={countCodePoints(name)}
        characterLimit={MAX_NAME_LENGTH}
        error={nameError ?? saveError}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </ConfirmationPrompt>
  );
}
