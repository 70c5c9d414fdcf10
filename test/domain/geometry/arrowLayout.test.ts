import fc from 'fast-check';
import { BADGE_RADIUS, layOutArrows } from '../../../src/domain/geometry/arrowLayout';
import { findBadgeItem, findPatchItem } from '../../../src/domain/geometry/guidanceLookup';
import { getVertexPoint } from '../../../src/domain/geometry/projectedMesh';
import { computeGuidance } from '../../../src/domain/guidance/computeGuidance';
import { createManualItem, REPLAY_FACE_IDS } from '../../support/meshFixtures';
import { createProjectedMesh } from '../../support/projectionFixtures';

const mesh = createProjectedMesh({}, { mirror: true });
const guidance = computeGuidance(mesh.vertices);

test('layOutArrows numbers each item that is not mint by its position', () => {
  const { badges } = layOutArrows(mesh, guidance, []);
  expect(badges.map(({ item, stepNumber }) => [item, stepNumber])).toEqual(
    guidance.filter(item => item.colour !== 'mint').map((item, index) => [item, index + 1]),
  );
});

test('layOutArrows draws a mint arrow only while its item is selected', () => {
  const mintItem = guidance.at(-1);
  expect(layOutArrows(mesh, [mintItem], []).path).toBe('');
  expect(layOutArrows(mesh, guidance, [mintItem.id])).toMatchObject({
    path: expect.stringMatching(/^M/),
    badges: [],
  });
});

test('badges never overlap, even for nine manual items on one vertex', () => {
  const poses = fc.record({
    faceId: fc.constantFrom(...REPLAY_FACE_IDS),
    yawDegrees: fc.integer({ min: -50, max: 50 }),
  });
  fc.assert(
    fc.property(poses, fc.integer({ min: 0, max: 9 }), (pose, manualCount) => {
      const posedMesh = createProjectedMesh(pose);
      const manualItems = Array.from({ length: manualCount }, (_, index) =>
        createManualItem(`manual${index}`, 'lift', [8]),
      );
      const { badges, markScale } = layOutArrows(
        posedMesh,
        computeGuidance(posedMesh.vertices, manualItems),
        [],
      );
      const distances = badges.flatMap((badge, index) =>
        badges.slice(0, index).map(other => Math.hypot(badge.x - other.x, badge.y - other.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * BADGE_RADIUS * markScale);
    }),
    { seed: 5 },
  );
});

test('findPatchItem returns the item under each arrow tip, and nothing off the face', () => {
  expect(
    guidance.map(item => findPatchItem(mesh, guidance, getVertexPoint(mesh, item.arrowTo))),
  ).toEqual(guidance);
  expect(findPatchItem(mesh, guidance, { x: 5, y: 5 })).toBeUndefined();
});

test('findPatchItem prefers a manual item to the automatic one under it', () => {
  const manualItem = createManualItem('painted', 'lift', [8]);
  expect(
    findPatchItem(mesh, computeGuidance(mesh.vertices, [manualItem]), getVertexPoint(mesh, 8)),
  ).toBe(manualItem);
});

test('findBadgeItem returns the item of the badge under the point', () => {
  const { badges } = layOutArrows(mesh, guidance, []);
  expect(badges.map(badge => findBadgeItem(mesh, guidance, [], badge))).toEqual(
    badges.map(badge => badge.item),
  );
});
