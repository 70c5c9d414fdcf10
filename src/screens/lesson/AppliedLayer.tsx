import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { ClippedGroup } from '../../components/face/ClippedGroup';
import { EffectLayer } from '../../components/face/EffectLayer';
import { FaceChartLayer } from '../../components/face/FaceChartLayer';
import { colours } from '../../config/theme';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { Observable } from '../../domain/observable';
import type { SkinTone } from '../../domain/settings/skinTone';
import { useObservable } from '../../hooks/useObservable';

interface AppliedLayerProps {
  mesh: ProjectedMesh;
  guidance: readonly Guidance[];
  skinTone: SkinTone;
  /** The divider's position as a share of the stage's width, so zoom does not move it. */
  dividerRatio: Observable<number>;
}

const DIVIDER_WIDTH = 2;

/** The divider, and the products of `guidance` on its trailing side. */
export function AppliedLayer({
  mesh,
  guidance,
  skinTone,
  dividerRatio,
}: AppliedLayerProps): ReactElement {
  const { width, height } = mesh;
  const dividerX = useObservable(dividerRatio) * width;
  return (
    <>
      <ClippedGroup path={`M${dividerX} 0H${width}V${height}H${dividerX}Z`}>
        {guidance.some(item => item.effect === 'mattify') && (
          <FaceChartLayer
            mesh={mesh}
            skinTone={skinTone}
            headwear="hair"
            appliedGuidance={guidance}
          />
        )}
        <EffectLayer mesh={mesh} guidance={guidance} skinTone={skinTone} background="chart" />
      </ClippedGroup>
      <Rect
        x={dividerX - DIVIDER_WIDTH / 2}
        width={DIVIDER_WIDTH}
        height={height}
        fill={colours.line}
      />
    </>
  );
}
