import { useEffect, type ReactElement } from 'react';
import { useSystemState } from '../hooks/useSystemState';
import { NoticeScreen } from '../screens/notice/NoticeScreen';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { loadSettings, updateSettings } from '../store/settingsThunks';
import { selectAreSettingsLoaded, selectSettings } from '../store/slices/settingsSlice';
import { AppNavigator } from './AppNavigator';

/** Loads the settings, then shows the first-run notice or the navigator. */
export function AppRoot(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const areSettingsLoaded = useStoreSelector(selectAreSettingsLoaded);
  const isOnboarded = useStoreSelector(state => selectSettings(state).onboarded);
  useSystemState();
  useEffect(() => {
    if (!areSettingsLoaded) {
      dispatch(loadSettings());
    }
  }, [dispatch, areSettingsLoaded]);

  if (!areSettingsLoaded) {
    return null;
  }
  // Live View requests the camera permission when it mounts.
  return isOnboarded ? (
    <AppNavigator />
  ) : (
    <NoticeScreen onContinue={() => dispatch(updateSettings({ onboarded: true }))} />
  );
}
