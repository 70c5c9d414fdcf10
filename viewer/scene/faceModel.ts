import { vec3 } from 'gl-matrix';
import { DirectionalLight, Group, HemisphereLight } from 'three';
import { viewerColours } from '../../src/config/viewerColours';
import { clampValue } from '../../src/domain/geometry/shapes';
import { memoiseByReference } from '../../src/domain/memoiseByReference';
import { getVertex } from '../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../src/domain/mesh/referenceFace';
import { LANDMARKS } from '../../src/domain/mesh/topology';
import { createFaceContent, type FaceContent } from '../faceContent';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import { createBadges } from './badges';
import { createFaceSurface } from './faceSurface';
import { createFaceTexture } from './faceTexture';
import { createGuides } from './guides';
import { createLayoutView, type Viewpoint } from './layoutView';
import { createVertexIds } from './vertexIds';

export interface FaceModel {
  /** Life size, centred on the origin and facing +z. It carries its own lights. */
  object: Group;
  /** Does only the work that changed arguments need. Null `content` shows a faint wireframe. */
  update(content: FaceContent | null, viewpoint: Viewpoint): void;
}

const EMPTY_CONTENT = createFaceContent({
  vertices: REFERENCE_VERTICES,
  guidance: [],
  overlayId: null,
  ids: false,
});

/** Where the nasion lies when a face is centred on the origin, in metres. */
const CENTRED_NASION = [0, getVertex(REFERENCE_VERTICES, LANDMARKS.nasion)[1], 0.035];
/** No face reaches this far from its centre; the limit keeps an implausible mesh harmless. */
const MAX_EXTENT_METRES = 0.2;

/** Trackers differ in the origin of face space. The nasion does not move with expression. */
const centreVertices = memoiseByReference((vertices: Float32Array): Float32Array => {
  const offset = vec3.subtract([], CENTRED_NASION, getVertex(vertices, LANDMARKS.nasion));
  return vertices.map((value, index) =>
    clampValue(value + offset[index % 3], -MAX_EXTENT_METRES, MAX_EXTENT_METRES),
  );
});

function getWireframeOpacity(content: FaceContent): number {
  const hasPlan = content.guidance.length > 0 && (content.showPatches || content.showArrows);
  return !content.showIds && (hasPlan || content.overlayId !== null) ? 0.07 : 0.28;
}

export function createFaceModel(): FaceModel {
  const { texture, drawMarks } = createFaceTexture();
  const surface = createFaceSurface(texture);
  const annotations = [createGuides(), createVertexIds(), createBadges()];
  annotations.forEach((annotation, index) => {
    annotation.object.renderOrder = index + 1;
  });
  const keyLight = new DirectionalLight(viewerColours.keyLight, 2);
  keyLight.position.set(-0.25, 0.35, 0.9);
  keyLight.target = surface.object;
  const object = new Group().add(
    surface.object,
    keyLight,
    new HemisphereLight(viewerColours.skyLight, viewerColours.groundLight, 1.5),
    ...annotations.map(annotation => annotation.object),
  );
  // Positions are rewritten in place, so cached bounding spheres would be stale.
  object.traverse(child => {
    child.frustumCulled = false;
  });
  const updateTexture = skipRepeatedCalls(drawMarks);
  const updateVertices = skipRepeatedCalls(surface.setVertices);
  return {
    object,
    update: skipRepeatedCalls((streamedContent, viewpoint) => {
      const content = streamedContent ?? EMPTY_CONTENT;
      const { guidance, selectedGuidanceIds, showPatches, showArrows } = content;
      const vertices = centreVertices(content.vertices);
      updateVertices(vertices);
      updateTexture(guidance, selectedGuidanceIds, showPatches, showArrows);
      surface.setStyle(streamedContent !== null, getWireframeOpacity(content));
      const view = createLayoutView(vertices, viewpoint);
      annotations.forEach(annotation => annotation.update(view, content));
    }),
  };
}
