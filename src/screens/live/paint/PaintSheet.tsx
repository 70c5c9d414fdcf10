import type { ReactElement } from 'react';

interface PaintSheetProps {
  onClose: () => void;
}

export function PaintSheet(_props: PaintSheetProps): ReactElement | null {
  return null;
}
