import type { ReactElement } from 'react';

export function PlanDetailScreen(): ReactElement | null {
  return null;
}
