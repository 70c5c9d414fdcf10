import type { ReactElement } from 'react';

export function LearnScreen(): ReactElement | null {
  return null;
}
