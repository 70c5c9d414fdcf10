import { memo, type ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';
import { ARROW_WIDTH } from '../../config/markStyles';
import { colours, fonts, legendColours } from '../../config/theme';
import { BADGE_RADIUS, layOutArrows } from '../../domain/geometry/arrowLayout';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance, LegendColour } from '../../domain/guidance/guidanceSchema';
import { HaloPath } from './HaloPath';

interface ArrowLayerProps {
  mesh: ProjectedMesh;
  /** In the order shown, which gives each badge its number. */
  guidance: readonly Guidance[];
  selectedIds?: readonly string[];
  showBadges?: boolean;
}

interface BadgeMarkProps {
  colour: LegendColour;
  stepNumber: number;
}

const BadgeMark = memo(({ colour, stepNumber }: BadgeMarkProps): ReactElement => (
  <>
    <Circle
      r={BADGE_RADIUS - 0.5}
      fill={legendColours[colour]}
      stroke={colours.halo}
      strokeWidth={1.2}
    />
    <Text
      y={3.8}
      fill={colours.textInverse}
      fontFamily={fonts.bold}
      fontSize={10.5}
      textAnchor="middle"
    >
      {stepNumber}
    </Text>
  </>
));

/** Brush-direction arrows, and the numbered badges that tie them to the panel's rows. */
export const ArrowLayer = memo(
  ({ mesh, guidance, selectedIds = [], showBadges }: ArrowLayerProps): ReactElement => {
    const { path, badges, markScale } = layOutArrows(mesh, guidance, selectedIds);
    return (
      <>
        <HaloPath testID="arrows" path={path} width={ARROW_WIDTH * markScale} />
        {showBadges &&
          badges.map(({ item, stepNumber, x, y }) => (
            <G key={item.id} testID="badge" transform={[markScale, 0, 0, markScale, x, y]}>
              <BadgeMark colour={item.colour} stepNumber={stepNumber} />
            </G>
          ))}
      </>
    );
  },
);
