import type { ReactElement } from 'react';

export function StreamingIndicator(): ReactElement | null {
  return null;
}
