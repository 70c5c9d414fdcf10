import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmationPrompt } from '../../components/ConfirmationPrompt';
import { IconButton } from '../../components/IconButton';
import { PlanPanel } from '../../components/panel/PlanPanel';
import { colours } from '../../config/theme';
import { NOTICES } from '../../domain/guidance/phrases';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { saveDraft, startNewPlan } from '../../store/liveThunks';
import { selectSaveStatus } from '../../store/reviewSelectors';
import { AutoCorrectButton } from './AutoCorrectButton';
import type { LiveStatus } from './useFaceTracking';

interface DraftPanelProps {
  status: LiveStatus;
  onClose: () => void;
}

/** The panel of Live View's draft, which adds Save and New plan. */
export function DraftPanel({ status, onClose }: DraftPanelProps): ReactElement {
  const dispatch = useStoreDispatch();
  const draft = useStoreSelector(state => state.draft);
  const saveStatus = useStoreSelector(selectSaveStatus);
  const [isConfirming, setConfirming] = useState(false);
  const hasDraft = draft.meshSnapshot !== null;
  const hasUnsavedPaint = draft.manualItems.length > 0 && draft.saveStatus !== 'saved';

  return (
    <>
      <PlanPanel
        scope="live"
        title="Your colour plan"
        onClose={onClose}
        headerAction={
          hasDraft && (
            <Button
              label={saveStatus === 'saved' ? 'Saved' : 'Save'}
              disabled={saveStatus !== 'unsaved'}
              onPress={() => dispatch(saveDraft())}
              style={styles.save}
            />
          )
        }
        footerAction={
          <>
            <IconButton icon={faChevronDown} label="Close panel" isLarge onPress={onClose} />
            {!hasDraft && <AutoCorrectButton status={status} />}
          </>
        }
      >
        <AppText
          variant={hasDraft ? 'caption' : 'body'}
          colour={colours.textSecondary}
          style={styles.note}
        >
          {hasDraft
            ? NOTICES.meshUnchanged
            : 'Nothing here yet. Face the camera and tap AutoCorrect to see where light and shade could go.'}
        </AppText>
        {hasDraft && (
          <Button
            label="New plan"
            icon={faPlus}
            onPress={() => (hasUnsavedPaint ? setConfirming(true) : dispatch(startNewPlan()))}
          />
        )}
      </PlanPanel>
      {isConfirming && (
        <ConfirmationPrompt
          title="Start a new plan?"
          message="The areas you painted have not been saved and will be lost."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => dispatch(startNewPlan())}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Both labels get the same width, so saving does not move the header.
  save: { minWidth: 64, paddingHorizontal: 8 },
  note: { padding: 4 },
});
