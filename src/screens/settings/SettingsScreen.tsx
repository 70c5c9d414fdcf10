import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../components/ActionRow';
import { ConfirmationPrompt } from '../../components/ConfirmationPrompt';
import { ReadableScrollView } from '../../components/ReadableScrollView';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/settingsThunks';
import { FaceViewSettings } from './FaceViewSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useStoreDispatch();
  const bottomInset = useTabBarInset();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <ScreenHeader title="Settings" subtitle="Kept on this device" />
      <ReadableScrollView bottomInset={bottomInset}>
        <FaceViewSettings />
        <RowGroup title="About Chiaro">
          <ActionRow
            icon={faCircleInfo}
            label="Reopen the first-run notice"
            variant="navigation"
            onPress={() => navigation.navigate('Notice')}
          />
          <ActionRow
            icon={faLock}
            label="Privacy and credits"
            variant="navigation"
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon={faTrashCan}
            label="Delete all data"
            variant="danger"
            onPress={() => setConfirming(true)}
          />
        </RowGroup>
      </ReadableScrollView>
      {isConfirming && (
        <ConfirmationPrompt
          title="Delete all data?"
          message="Your saved plans, notes, settings and draft will be removed from this device, and pairing will end. This cannot be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            setConfirming(false);
            dispatch(deleteAllData());
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
