import { mat2d } from 'gl-matrix';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FaceChartLayer } from '../../../src/components/face/FaceChartLayer';
import { FaceIllustration } from '../../../src/components/stage/FaceIllustration';
import { computeScreenMatrix } from '../../../src/domain/geometry/projection';
import type { Size } from '../../../src/domain/geometry/shapes';
import { IDENTITY_VIEWPORT } from '../../../src/domain/geometry/viewport';
import type { Observable } from '../../../src/domain/observable';
import { useLayoutSize } from '../../../src/hooks/useLayoutSize';
import { useObservable } from '../../../src/hooks/useObservable';
import { createReplayFrame, REPLAY_FRAMING, type ReplayFace } from './replayScene';

interface ReplayPictureProps {
  /** Null while nobody is in view. */
  shownFace: Observable<ReplayFace | null>;
  swayTimeMs: Observable<number>;
  isMoving: Observable<boolean>;
}

function computeAffineMatrix(face: ReplayFace, timeMs: number, size: Size): mat2d {
  const matrix = computeScreenMatrix(createReplayFrame(face, timeMs), {
    ...size,
    mirror: false,
    viewport: IDENTITY_VIEWPORT,
  });
  return [0, 1, 4, 5, 12, 13].map(index => matrix[index]);
}

/** The replay tracker's picture: a face chart that is drawn once and sways by a CSS transform. */
export function ReplayPicture({
  shownFace,
  swayTimeMs,
  isMoving,
}: ReplayPictureProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const face = useObservable(shownFace);
  const chartElement = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const element = chartElement.current;
    if (face && size && element) {
      const inverseRestMatrix = mat2d.invert([], computeAffineMatrix(face, 0, size))!;
      const applySway = (timeMs: number): void => {
        const sway = mat2d.multiply([], computeAffineMatrix(face, timeMs, size), inverseRestMatrix);
        element.style.transform = `matrix(${sway})`;
      };
      applySway(swayTimeMs.getValue());
      return swayTimeMs.subscribe(applySway);
    }
  }, [face, size, swayTimeMs]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <div ref={chartElement} className="replay-chart" data-moving={useObservable(isMoving)}>
        {face && size && (
          <FaceIllustration {...size} vertices={face.vertices} framing={REPLAY_FRAMING}>
            {mesh => <FaceChartLayer mesh={mesh} skinTone={face.skinTone} headwear="hair" />}
          </FaceIllustration>
        )}
      </div>
    </View>
  );
}
