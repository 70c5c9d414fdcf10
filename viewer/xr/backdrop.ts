import {
  BackSide,
  Color,
  Float32BufferAttribute,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  SphereGeometry,
} from 'three';
import { colours } from '../../src/config/theme';

const RADIUS_METRES = 8;

/** The phone's radial stage backdrop as a sphere that is lightest towards −z. */
export function createBackdrop(): Mesh {
  const geometry = new SphereGeometry(RADIUS_METRES, 32, 32).rotateX(Math.PI / 2);
  const { normal } = geometry.attributes;
  const vertexColours = Array.from({ length: normal.count }, (_, index) =>
    new Color(colours.stageEdge)
      .lerp(new Color(colours.stageCentre), MathUtils.smoothstep(-normal.getZ(index), 0.6, 1.1))
      .toArray(),
  );
  geometry.setAttribute('color', new Float32BufferAttribute(vertexColours.flat(), 3));
  return new Mesh(
    geometry,
    new MeshBasicMaterial({ vertexColors: true, side: BackSide, dithering: true }),
  );
}
