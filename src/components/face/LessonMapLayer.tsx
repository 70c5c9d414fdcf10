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

/** A lesson's example in map colours. A selection shows its vertices in place of an arrow. */
export function LessonMapLayer({
  mesh,
  lesson: { effect, guidance },
}: LessonMapLayerProps): ReactElement {
  const isSelection = effect === 'select';
  return (
    <>
      {isSelection && <WireframeLayer mesh={mesh} isFaded />}
      <PatchLayer mesh={mesh} guidance={guidance} />
      {isSelection ? (
        <SelectionLayer mesh={mesh} vertexIds={guidance[0].vertexIds} />
      ) : (
        <ArrowLayer mesh={mesh} guidance={guidance} />
      )}
    </>
  );
}
