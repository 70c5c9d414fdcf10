import { CylinderGeometry, Group, Mesh, MeshBasicMaterial, SphereGeometry, type Ray } from 'three';
import { colours } from '../../src/config/theme';
import type { PanelHit } from './panel';

export interface PointerState {
  ray: Ray;
  hit: PanelHit | null;
  /** False for gaze, whose ray starts between the eyes. */
  isRayVisible: boolean;
}

interface Pointer {
  object: Group;
  update(state: PointerState | undefined): void;
}

const MISSED_RAY_LENGTH_METRES = 0.25;
const TARGET_CURSOR_SCALE = 1.6;

/** The ray and cursor of one input source. The cursor grows and turns pink over a target. */
export function createPointer(): Pointer {
  const rayMesh = new Mesh(
    new CylinderGeometry(0.0006, 0.0012, 1, 6).rotateX(Math.PI / 2).translate(0, 0, 0.5),
    new MeshBasicMaterial({ color: colours.line, transparent: true, opacity: 0.6 }),
  );
  const cursor = new Mesh(new SphereGeometry(0.003, 16, 8), new MeshBasicMaterial());
  const object = new Group().add(rayMesh, cursor);
  return {
    object,
    update(state) {
      object.visible = state !== undefined;
      if (state) {
        const { ray, hit, isRayVisible } = state;
        const isOnTarget = hit?.target !== undefined;
        object.position.copy(ray.origin);
        object.lookAt(ray.origin.clone().add(ray.direction));
        rayMesh.visible = isRayVisible;
        rayMesh.scale.z = hit?.distance ?? MISSED_RAY_LENGTH_METRES;
        cursor.visible = hit !== null;
        cursor.position.z = rayMesh.scale.z;
        cursor.scale.setScalar(isOnTarget ? TARGET_CURSOR_SCALE : 1);
        cursor.material.color.set(isOnTarget ? colours.accent : colours.line);
      }
    },
  };
}
