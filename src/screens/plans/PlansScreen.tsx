import type { ReactElement } from 'react';

export function PlansScreen(): ReactElement | null {
  return null;
}
