import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CountedTextField } from '../../components/CountedTextField';
import { ModalSheet } from '../../components/sheet/ModalSheet';
import { countCodePoints, MAX_NOTES_LENGTH, normaliseNotes } from '../../domain/plan/planFields';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { retryUnsavedNotes, saveNotes } from '../../store/notesThunks';
import { selectNotesError } from '../../store/slices/plansSlice';

interface NotesSheetProps {
  planId: string;
  onClose: () => void;
}

export function NotesSheet({ planId, onClose }: NotesSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const text = useStoreSelector(state => state.plans.openPlanNotes);
  const error = useStoreSelector(state => selectNotesError(state, planId));
  const characterCount = countCodePoints(normaliseNotes(text));
  const canRetry = error !== null && characterCount <= MAX_NOTES_LENGTH;
  // The caret starts after the existing notes; from then on the field owns its selection.
  const [isMounted, setMounted] = useState(false);
  useEffect(() => setMounted(true), []);
  return (
    <ModalSheet
      title="Notes"
      headerAction={
        canRetry && <Button label="Try again" onPress={() => dispatch(retryUnsavedNotes())} />
      }
      hasAutoFocus
      onClose={onClose}
    >
      <CountedTextField
        label="Notes"
        placeholder="What worked, and what to try next time"
        hint="Notes save as you type"
        value={text}
        selection={isMounted ? undefined : { start: text.length, end: text.length }}
        characterCount={characterCount}
        characterLimit={MAX_NOTES_LENGTH}
        error={error}
        multiline
        autoFocus
        onChangeText={nextText => dispatch(saveNotes(planId, nextText))}
      />
    </ModalSheet>
  );
}
