import type { ReactElement } from 'react';

interface OverlaySheetProps {
  onClose: () => void;
}

export function OverlaySheet(_props: OverlaySheetProps): ReactElement | null {
  return null;
}
