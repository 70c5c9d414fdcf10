import type { ReactElement } from 'react';
import type { TrackedFrame } from '../../../domain/mesh/meshFrame';
import type { Observable } from '../../../domain/observable';

interface ConcordanceSheetProps {
  /** The face in view, frozen or live; null without a face. */
  frames: Observable<TrackedFrame | null>;
  onClose: () => void;
}

export function ConcordanceSheet(_props: ConcordanceSheetProps): ReactElement | null {
  return null;
}
