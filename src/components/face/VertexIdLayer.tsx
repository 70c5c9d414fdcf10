import { memo, useMemo, useState, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { colours } from '../../config/theme';
import { DIGIT_STROKE_WIDTH } from '../../domain/geometry/digitPaths';
import type { LabelOptions } from '../../domain/geometry/labelThinning';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { buildLabelPaths, createLabelLayout } from '../../domain/geometry/vertexLabels';
import { buildMarkerPath } from '../../domain/geometry/vertexMarkers';

interface VertexIdLayerProps extends LabelOptions {
  mesh: ProjectedMesh;
}

/** One thick line behind a number rasterises far faster than an outline of each digit. */
const HALO_HEIGHT_EM = 1.1;
const HALO_OPACITY = 0.62;
const MARKER_DIAMETER = 2.25;

/**
 * Vertex IDs in white with a dark halo, each beside a dot on its vertex. The digits are paths,
 * because SVG text is laid out again, glyph by glyph, on every frame. The group's label
 * lists the numbers.
 */
export const VertexIdLayer = memo(
  ({ mesh, fontSize, selectedVertexIds, showAll }: VertexIdLayerProps): ReactElement => {
    const [layOutLabels] = useState(createLabelLayout);
    const options = useMemo(
      () => ({ fontSize, selectedVertexIds, showAll }),
      [fontSize, selectedVertexIds, showAll],
    );
    const labels = layOutLabels(mesh, options);
    const vertexIds = labels.map(label => label.vertexId);
    const markerPath = buildMarkerPath(mesh, vertexIds);
    const { digitPath, haloPath } = buildLabelPaths(mesh, labels, fontSize);
    const unitsPerEm = fontSize * UNITS_PER_POINT;
    return (
      <G
        testID="vertex-ids"
        accessibilityLabel={vertexIds.join(' ')}
        transform={PATH_UNIT_TRANSFORM}
        fill="none"
      >
        <G stroke={colours.halo} strokeOpacity={HALO_OPACITY} strokeLinecap="round">
          <Path d={haloPath} strokeWidth={HALO_HEIGHT_EM * unitsPerEm} />
          <Path d={markerPath} strokeWidth={MARKER_DIAMETER * UNITS_PER_POINT} />
        </G>
        <Path
          d={markerPath + digitPath}
          stroke={colours.line}
          strokeWidth={DIGIT_STROKE_WIDTH * unitsPerEm}
          strokeLinecap="square"
          strokeLinejoin="bevel"
        />
      </G>
    );
  },
);
