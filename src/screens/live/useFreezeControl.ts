import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import type { IconDefinition } from '../../components/Icon';
import { useStoreDispatch } from '../../store/hooks';
import { freezeFace, resumeFace } from '../../store/liveThunks';
import { hasUsableFace, type LiveStatus } from './useFaceTracking';

export interface ToolProps {
  label: string;
  icon: IconDefinition;
  disabled?: boolean;
  onPress: () => void;
}

/** Returns the props of the button that is Freeze while live and Resume while frozen. */
export function useFreezeControl(status: LiveStatus): ToolProps {
  const dispatch = useStoreDispatch();
  return status === 'frozen'
    ? { label: 'Resume', icon: faPlay, onPress: () => dispatch(resumeFace()) }
    : {
        label: 'Freeze',
        icon: faSnowflake,
        disabled: !hasUsableFace(status),
        onPress: () => dispatch(freezeFace()),
      };
}
