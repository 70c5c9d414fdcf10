import { memo, useId, useMemo, type ReactElement } from 'react';
import { Circle, Defs, G, Path } from 'react-native-svg';
import { createEffectPalette, type EffectBackground } from '../../config/effectPalette';
import {
  buildLipPath,
  buildSkinPath,
  getLipCoverage,
  isProductEffect,
  layOutEffectSpots,
  PRODUCT_EFFECTS,
} from '../../domain/geometry/effect/effectShapes';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';
import { measureFaceHeight, type ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { SkinTone } from '../../domain/settings/skinTone';
import { ClippedGroup } from './ClippedGroup';
import { SpotGradient } from './SpotGradient';

interface EffectLayerProps {
  mesh: ProjectedMesh;
  guidance: readonly Guidance[];
  skinTone: SkinTone;
  background: EffectBackground;
}

/** Width of the faint stroke that softens tint on real lips, as a share of the face's height. */
const LIP_EDGE_RATIO = 0.004;
/** How far a real forehead continues above the mesh, as a share of the face's height. */
const FOREHEAD_RATIO = 0.14;

/** What the products of `guidance` would do: light, shade and colour, blended into the skin. */
export const EffectLayer = memo(
  ({ mesh, guidance, skinTone, background }: EffectLayerProps): ReactElement => {
    const idPrefix = useId();
    const isCamera = background === 'camera';
    const palette = useMemo(
      () => createEffectPalette(skinTone, background),
      [skinTone, background],
    );
    const gradients = useMemo(
      () => (
        <Defs>
          {PRODUCT_EFFECTS.map(effect => (
            <SpotGradient key={effect} id={idPrefix + effect} colour={palette[effect][0]} />
          ))}
        </Defs>
      ),
      [idPrefix, palette],
    );

    const renderSpots = (item: Guidance): ReactElement[] => {
      const opacity = isProductEffect(item.effect) ? palette[item.effect][1] : 0;
      const spots = opacity > 0 ? layOutEffectSpots(mesh, item) : [];
      return spots.map(({ transform, strength }, index) => (
        <Circle
          key={index}
          testID={`effect-${item.effect}`}
          r={1}
          transform={transform}
          fill={`url(#${idPrefix}${item.effect})`}
          fillOpacity={opacity * strength}
        />
      ));
    };

    const [lipColour, lipOpacity] = palette.warm;
    const renderLipTint = (item: Guidance): ReactElement =>
      getLipCoverage(item) === 'partial' ? (
        <ClippedGroup key={item.id} path={buildLipPath(mesh)}>
          {renderSpots(item)}
        </ClippedGroup>
      ) : (
        <Path
          key={item.id}
          testID="effect-warm"
          d={buildLipPath(mesh)}
          fill={lipColour}
          fillOpacity={lipOpacity}
          stroke={isCamera ? lipColour : 'none'}
          strokeOpacity={lipOpacity / 3}
          strokeWidth={measureFaceHeight(mesh) * LIP_EDGE_RATIO * UNITS_PER_POINT}
          strokeLinejoin="round"
        />
      );

    return (
      <G testID="effects" transform={PATH_UNIT_TRANSFORM}>
        {gradients}
        <ClippedGroup path={buildSkinPath(mesh, isCamera ? FOREHEAD_RATIO : 0)}>
          {guidance.filter(item => getLipCoverage(item) === 'none').map(renderSpots)}
        </ClippedGroup>
        {guidance.filter(item => getLipCoverage(item) !== 'none').map(renderLipTint)}
      </G>
    );
  },
);
