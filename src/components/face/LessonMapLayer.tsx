import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Lesson } from '../../domain/lessons/lessons';
import { ArrowLayer } from './ArrowLayer';
import { PatchLayer } from './PatchLayer';
import { SelectionLayer } from './SelectionLayer';
import { WireframeLayer } from './WireframeLayer';

interface LessonMapLayerProps {
  mesh: ProjectedMesh;
  lesson: Lesson;
}

/** A lesson's example in map colours. A selection looks as it does while painting. */
export function LessonMapLayer({
  mesh,
  lesson: { effect, guidance },
}: LessonMapLayerProps): ReactElement {
  return effect === 'select' ? (
    <>
      <WireframeLayer mesh={mesh} />
      <SelectionLayer mesh={mesh} vertexIds={guidance[0].vertexIds} />
    </>
  ) : (
    <>
      <PatchLayer mesh={mesh} guidance={guidance} />
      <ArrowLayer mesh={mesh} guidance={guidance} />
    </>
  );
}
