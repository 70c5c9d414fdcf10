import { memo, useMemo, useState, type ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import { colours, fonts } from '../../config/theme';
import type { LabelOptions } from '../../domain/geometry/labelThinning';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { createLabelLayout } from '../../domain/geometry/vertexLabels';
import { buildMarkerPath } from '../../domain/geometry/vertexMarkers';
import { HaloPath } from './HaloPath';

interface VertexIdLayerProps extends LabelOptions {
  mesh: ProjectedMesh;
}

const HALO_WIDTH_EM = 0.3;
const HALO_OPACITY = 0.85;
const MARKER_DIAMETER = 1;

/** Vertex IDs in white with a dark halo, each beside a dot on its vertex. */
export const VertexIdLayer = memo(
  ({ mesh, fontSize, selectedVertexIds, showAll }: VertexIdLayerProps): ReactElement => {
    const [layOutLabels] = useState(createLabelLayout);
    const options = useMemo(
      () => ({ fontSize, selectedVertexIds, showAll }),
      [fontSize, selectedVertexIds, showAll],
    );
    const { vertexIds, text, xPositions, yPositions } = layOutLabels(mesh, options);
    const textProps = {
      x: xPositions,
      y: yPositions,
      fontFamily: fonts.semiBold,
      fontSize: fontSize * UNITS_PER_POINT,
    };
    return (
      <>
        <HaloPath path={buildMarkerPath(mesh, vertexIds)} width={MARKER_DIAMETER} />
        <G transform={PATH_UNIT_TRANSFORM}>
          <Text
            {...textProps}
            fill="none"
            stroke={colours.halo}
            strokeOpacity={HALO_OPACITY}
            strokeWidth={textProps.fontSize * HALO_WIDTH_EM}
            strokeLinejoin="round"
          >
            {text}
          </Text>
          <Text {...textProps} testID="vertex-ids" fill={colours.line}>
            {text}
          </Text>
        </G>
      </>
    );
  },
);
