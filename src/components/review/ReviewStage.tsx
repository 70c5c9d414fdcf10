import { useMemo, useState, type ReactElement } from 'react';
import { findBadgeItem, findPatchItem } from '../../domain/geometry/guidanceLookup';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import {
  selectDisplay,
  selectReviewContent,
  selectZoomResetKey,
} from '../../store/reviewSelectors';
import { selectItemOnFace } from '../../store/reviewThunks';
import { selectPaintSelection } from '../../store/slices/paintSlice';
import type { ReviewScope } from '../../store/slices/reviewSlice';
import { selectSettings } from '../../store/slices/settingsSlice';
import { ArrowLayer } from '../face/ArrowLayer';
import { AxisLayer } from '../face/AxisLayer';
import { EffectLayer } from '../face/EffectLayer';
import { FaceChartLayer } from '../face/FaceChartLayer';
import { OverlayLayer } from '../face/OverlayLayer';
import { PatchLayer } from '../face/PatchLayer';
import { SegmentLayer } from '../face/SegmentLayer';
import { SelectionLayer } from '../face/SelectionLayer';
import { SweepClip } from '../face/SweepClip';
import { VertexIdLayer } from '../face/VertexIdLayer';
import { WireframeLayer } from '../face/WireframeLayer';
import { FaceStage, type FaceStageProps } from '../stage/FaceStage';
import type { StageHandlers } from '../stage/useStageGestures';

interface ReviewStageProps extends Omit<FaceStageProps, 'mirror' | 'handlers' | 'children'> {
  /** `live` draws the wireframe over `picture`; `saved` draws a face chart. */
  scope: ReviewScope;
  /** Given while painting; replaces patch selection. */
  paintHandlers?: StageHandlers;
}

const NO_VERTEX_IDS: number[] = [];

/** A face with everything that the store says is drawn on it. */
export function ReviewStage({
  scope,
  paintHandlers,
  ...stageProps
}: ReviewStageProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { guidance, overlayId, showIds, viewState } = useStoreSelector(state =>
    selectReviewContent(state, scope),
  );
  const { displayMode, panelMode, measuredSegments } = useStoreSelector(state =>
    selectDisplay(state, scope),
  );
  const { mirror, skinTone, idSize } = useStoreSelector(selectSettings);
  const paintedVertexIds = useStoreSelector(state =>
    paintHandlers ? selectPaintSelection(state) : NO_VERTEX_IDS,
  );
  // Labels would take most of each frame of a wide stroke, so they wait for its end.
  const labelledVertexIds = useStoreSelector(state => state.paint.isStrokeOpen)
    ? NO_VERTEX_IDS
    : paintedVertexIds;
  const sweepCount = useStoreSelector(state =>
    scope === 'live' ? state.draft.autoCorrectCount : 0,
  );
  const zoomResetKey = useStoreSelector(state => selectZoomResetKey(state, scope));
  const [isHeld, setHeld] = useState(false);

  const { showPatches, selectedGuidanceIds: selectedIds } = viewState;
  // Arrows and badges would cover the vertices being painted and the ends of measured lines.
  const showArrows = viewState.showArrows && !paintHandlers && measuredSegments.length === 0;
  const isChart = scope === 'saved';
  const isMap = guidance.length > 0 && displayMode === 'map';
  const isEffect = guidance.length > 0 && displayMode === 'effect';
  const showEffect = isEffect && showPatches && !isHeld;
  const hasLineWork = overlayId !== null || measuredSegments.length > 0;
  const needsWireframe = showIds || Boolean(paintHandlers);
  const isWireframeFaded =
    !needsWireframe && (hasLineWork || (isMap && (showPatches || showArrows)));

  // Step by step, the look builds up as it does on the learner's face.
  const appliedGuidance = useMemo(() => {
    const stepIndex = guidance.findIndex(item => item.id === selectedIds[0]);
    return panelMode === 'steps' && stepIndex >= 0 ? guidance.slice(0, stepIndex + 1) : guidance;
  }, [guidance, panelMode, selectedIds]);

  const reviewHandlers: StageHandlers = {
    onHoldChange: isEffect ? setHeld : undefined,
    onTap(point, mesh) {
      const badgeItem = isMap && showArrows && findBadgeItem(mesh, guidance, selectedIds, point);
      dispatch(
        selectItemOnFace(
          scope,
          badgeItem || (showPatches && findPatchItem(mesh, guidance, point)) || null,
        ),
      );
    },
  };

  return (
    <FaceStage
      {...stageProps}
      mirror={mirror}
      zoomResetKey={zoomResetKey}
      handlers={paintHandlers ?? reviewHandlers}
    >
      {mesh => (
        <>
          {isChart && (
            <FaceChartLayer
              mesh={mesh}
              skinTone={skinTone}
              headwear="headband"
              appliedGuidance={showEffect ? appliedGuidance : undefined}
            />
          )}
          {(needsWireframe || (!isChart && !(isEffect && showPatches))) && (
            <WireframeLayer mesh={mesh} isFaded={isWireframeFaded} hasHalo={needsWireframe} />
          )}
          {showEffect && (
            <EffectLayer
              mesh={mesh}
              guidance={appliedGuidance}
              skinTone={skinTone}
              background={isChart ? 'chart' : 'camera'}
            />
          )}
          <SweepClip mesh={mesh} sweepCount={sweepCount}>
            {isMap && showPatches && (
              <PatchLayer mesh={mesh} guidance={guidance} selectedIds={selectedIds} />
            )}
            {isMap && showArrows && (
              <ArrowLayer mesh={mesh} guidance={guidance} selectedIds={selectedIds} showBadges />
            )}
          </SweepClip>
          {overlayId !== null && (
            <OverlayLayer mesh={mesh} overlayId={overlayId} opacity={viewState.overlayOpacity} />
          )}
          {viewState.showAxis && <AxisLayer mesh={mesh} />}
          {measuredSegments.length > 0 && <SegmentLayer mesh={mesh} segments={measuredSegments} />}
          {(showIds || labelledVertexIds.length > 0) && (
            <VertexIdLayer
              mesh={mesh}
              fontSize={idSize}
              selectedVertexIds={labelledVertexIds}
              showAll={showIds}
            />
          )}
          {paintedVertexIds.length > 0 && (
            <SelectionLayer mesh={mesh} vertexIds={paintedVertexIds} />
          )}
        </>
      )}
    </FaceStage>
  );
}
