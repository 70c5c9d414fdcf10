import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createMeshProjector, type ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Size } from '../../domain/geometry/shapes';
import type { Viewport } from '../../domain/geometry/viewport';
import type { TrackedFrame } from '../../domain/mesh/meshFrame';
import type { Observable } from '../../domain/observable';
import { useObservable } from '../../hooks/useObservable';

export type LayerRenderer = (mesh: ProjectedMesh) => ReactNode;

interface StageLayersProps {
  frames: Observable<TrackedFrame | null>;
  size: Size;
  mirror: boolean;
  viewport: Observable<Viewport>;
  renderLayers: LayerRenderer;
}

/** The only component that renders on every frame. It projects the newest frame once. */
function ProjectedLayers({
  frames,
  size,
  mirror,
  viewport,
  renderLayers,
}: StageLayersProps): ReactElement {
  // A projector caches visibility, so each source of frames gets its own.
  const source = useMemo(() => ({ frames, projectFrame: createMeshProjector() }), [frames]);
  const trackedFrame = useObservable(source.frames);
  const currentViewport = useObservable(viewport);
  const mesh = useMemo(
    () =>
      trackedFrame &&
      source.projectFrame(trackedFrame, { ...size, mirror, viewport: currentViewport }),
    [source, trackedFrame, size, mirror, currentViewport],
  );
  return <>{mesh && renderLayers(mesh)}</>;
}

export function StageLayers(props: StageLayersProps): ReactElement {
  return (
    <View aria-hidden style={styles.layers}>
      <Svg {...props.size}>
        <ProjectedLayers {...props} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
