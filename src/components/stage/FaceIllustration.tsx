import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { createFrontalFrame, type Framing } from '../../domain/geometry/frontalFrame';
import { projectMesh } from '../../domain/geometry/projectedMesh';
import type { Size } from '../../domain/geometry/shapes';
import { IDENTITY_VIEWPORT } from '../../domain/geometry/viewport';
import { REFERENCE_VERTICES } from '../../domain/mesh/referenceFace';
import type { LayerRenderer } from './StageLayers';

interface FaceIllustrationProps extends Size {
  /** Defaults to the reference face. */
  vertices?: Float32Array;
  /** Must keep its identity between renders. */
  framing: Framing;
  children: LayerRenderer;
}

/** A still, frontal picture of face layers, with no gestures. */
export function FaceIllustration({
  vertices = REFERENCE_VERTICES,
  framing,
  width,
  height,
  children,
}: FaceIllustrationProps): ReactElement {
  const mesh = useMemo(
    () =>
      projectMesh(createFrontalFrame(vertices, framing), {
        width,
        height,
        mirror: false,
        viewport: IDENTITY_VIEWPORT,
      }),
    [vertices, framing, width, height],
  );
  return (
    <Svg width={width} height={height} style={styles.illustration}>
      {children(mesh)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // In a browser an unpositioned SVG is painted under its absolutely positioned siblings.
  illustration: { position: 'relative' },
});
