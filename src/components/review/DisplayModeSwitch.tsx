import type { ReactElement } from 'react';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectDisplay } from '../../store/reviewSelectors';
import { updateDisplay, type ReviewScope } from '../../store/slices/reviewSlice';
import { SegmentedControl } from '../SegmentedControl';

interface DisplayModeSwitchProps {
  scope: ReviewScope;
}

export const DISPLAY_MODE_OPTIONS = [
  { value: 'map', label: 'Map' },
  { value: 'effect', label: 'Effect' },
] as const;

/** The Map / Effect switch over a `ReviewStage`. */
export function DisplayModeSwitch({ scope }: DisplayModeSwitchProps): ReactElement {
  const dispatch = useStoreDispatch();
  const value = useStoreSelector(state => selectDisplay(state, scope).displayMode);
  return (
    <SegmentedControl
      label="View"
      background="floating"
      options={DISPLAY_MODE_OPTIONS}
      value={value}
      onChange={displayMode =>
        dispatch(updateDisplay({ scope, displayMode, showPatches: true, isUndone: false }))
      }
    />
  );
}
