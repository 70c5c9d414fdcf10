import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '../../config/theme';
import { projectMesh } from '../../domain/geometry/projectedMesh';
import type { Size } from '../../domain/geometry/shapes';
import { MIN_ZOOM } from '../../domain/geometry/viewport';
import type { TrackedFrame } from '../../domain/mesh/meshFrame';
import type { Observable } from '../../domain/observable';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useObservableSelector } from '../../hooks/useObservable';
import { useSheetOcclusion } from '../sheet/SheetHost';
import { StageBackdrop } from './StageBackdrop';
import { StageLayers, type LayerRenderer } from './StageLayers';
import { StagePicture } from './StagePicture';
import { createStageViewport } from './stageViewport';
import { useFaceFit } from './useFaceFit';
import { useStageGestures, type StageHandlers } from './useStageGestures';
import { useZoomControl } from './useZoomControl';
import { ZoomButtons } from './ZoomButtons';

export interface FaceStageProps {
  /** The accessible description of the picture. */
  label: string;
  frames: Observable<TrackedFrame | null>;
  /** The camera picture that `frames` belong to. */
  picture?: ReactNode;
  mirror?: boolean;
  /** Height of the controls along the top edge. The zoom buttons and a fitted face stay below. */
  topInset?: number;
  /** True while a message covers the stage; removes its controls. */
  isInert?: boolean;
  /** Each change returns the zoom to 1×. */
  zoomResetKey?: string;
  handlers?: StageHandlers;
  /** Called for every frame and every change of zoom; returns SVG elements. */
  children: LayerRenderer;
}

function SizedStage({
  label,
  frames,
  picture,
  mirror = false,
  topInset = 0,
  isInert,
  zoomResetKey,
  handlers,
  children,
  size,
}: FaceStageProps & { size: Size }): ReactElement {
  const [stageViewport] = useState(createStageViewport);
  const { fit, zoom, combined } = stageViewport;
  const occlusion = useSheetOcclusion();

  const right = size.width - (occlusion?.right ?? 0);
  const bottom = size.height - (occlusion?.bottom ?? 0);
  const visibleArea = useMemo(
    () => ({ left: 0, top: topInset, right, bottom }),
    [topInset, right, bottom],
  );
  useFaceFit(fit, { frames, size, mirror, area: occlusion && visibleArea });

  const zoomControl = useZoomControl(stageViewport, { size, visibleArea, resetKey: zoomResetKey });

  const isZoomed = useObservableSelector(zoom, viewport => viewport.scale > MIN_ZOOM);
  const gesture = useStageGestures({
    ...handlers,
    zoomControl,
    isZoomed,
    getMesh() {
      const trackedFrame = frames.getValue();
      return (
        trackedFrame &&
        projectMesh(trackedFrame, { ...size, mirror, viewport: combined.getValue() })
      );
    },
  });

  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isZoomed || handlers ? 'none' : 'pan-y'}>
        <View
          accessible
          role="img"
          aria-label={label}
          aria-hidden={isInert}
          testID="face-stage"
          collapsable={false}
          style={styles.stage}
        >
          {picture && (
            <StagePicture size={size} mirror={mirror} viewport={combined}>
              {picture}
            </StagePicture>
          )}
          <StageLayers
            frames={frames}
            size={size}
            mirror={mirror}
            viewport={combined}
            renderLayers={children}
          />
        </View>
      </GestureDetector>
      {!isInert && (
        <ZoomButtons
          zoom={zoom}
          onStep={zoomControl.stepZoom}
          style={{ top: topInset + 8, right: size.width - right + sizes.screenMargin }}
        />
      )}
    </>
  );
}

/**
 * Fills its parent with a face and its layers. It zooms from 1× to 5×, and inside a `SheetHost` it
 * keeps the face clear of the open sheet.
 */
export function FaceStage(props: FaceStageProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View style={styles.stage} onLayout={onLayout}>
      <StageBackdrop />
      {size && <SizedStage {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
