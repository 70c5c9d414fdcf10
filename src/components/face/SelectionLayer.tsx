import { memo, type ReactElement } from 'react';
import { legendColours } from '../../config/theme';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { buildMarkerPath, getSelectionDiameter } from '../../domain/geometry/vertexMarkers';
import { HaloPath } from './HaloPath';

interface SelectionLayerProps {
  mesh: ProjectedMesh;
  vertexIds: readonly number[];
}

/** A cyan dot at each vertex that is selected in Paint. */
export const SelectionLayer = memo(({ mesh, vertexIds }: SelectionLayerProps): ReactElement => (
  <HaloPath
    testID="selection"
    path={buildMarkerPath(mesh, vertexIds)}
    width={getSelectionDiameter(mesh)}
    colour={legendColours.cyan}
  />
));
