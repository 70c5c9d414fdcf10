import type { ReactElement } from 'react';

export function LessonScreen(): ReactElement | null {
  return null;
}
