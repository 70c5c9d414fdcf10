import type { ReactElement } from 'react';

export function PaintToolbar(): ReactElement | null {
  return null;
}
