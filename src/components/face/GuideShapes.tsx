import { memo, type ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { colours, fonts } from '../../config/theme';
import {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  layOutOverlay,
} from '../../domain/geometry/overlay/overlayLayout';
import type { OverlayShapes } from '../../domain/geometry/overlay/overlayShapes';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { HaloPath } from './HaloPath';

interface GuideShapesProps {
  mesh: ProjectedMesh;
  shapes: OverlayShapes;
  opacity?: number;
  testID: string;
}

interface LabelMarkProps {
  text: string;
  width: number;
  opacity: number;
}

const DASHES = [3, 5];
/** From this overlay opacity up a label is opaque, so no line shows through its text. */
const OPAQUE_LABEL_THRESHOLD = 0.6;
/** From the centre of a capital letter down to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.36;

const LabelMark = memo(({ text, width, opacity }: LabelMarkProps): ReactElement => (
  <>
    <Rect
      x={-width / 2}
      y={-LABEL_HEIGHT / 2}
      width={width}
      height={LABEL_HEIGHT}
      rx={LABEL_HEIGHT / 2}
      fill={colours.stageEdge}
      fillOpacity={opacity}
    />
    <Text
      y={LABEL_FONT_SIZE * BASELINE_OFFSET}
      fill={colours.line}
      fillOpacity={opacity}
      fontFamily={fonts.medium}
      fontSize={LABEL_FONT_SIZE}
      textAnchor="middle"
    >
      {text}
    </Text>
  </>
));

/** Draws face-space line work. Only positions are projected, so labels are never mirrored. */
export function GuideShapes({ mesh, shapes, opacity = 1, testID }: GuideShapesProps): ReactElement {
  const { paths, labels, lineScale, labelScale } = layOutOverlay(mesh, shapes);
  const dashes = DASHES.map(length => length * lineScale);
  const labelOpacity = Math.min(opacity / OPAQUE_LABEL_THRESHOLD, 1);
  return (
    <G testID={testID}>
      {shapes.strokes.map((stroke, index) => (
        <HaloPath
          key={index}
          path={paths[index]}
          width={stroke.width * lineScale}
          dashes={stroke.isDashed ? dashes : undefined}
          colour={stroke.colour}
          opacity={stroke.opacity * opacity}
        />
      ))}
      {labels.map(({ text, width, x, y }) => (
        <G key={text} transform={[labelScale, 0, 0, labelScale, x, y]}>
          <LabelMark text={text} width={width} opacity={labelOpacity} />
        </G>
      ))}
    </G>
  );
}
