import fc from 'fast-check';
import { mat4, quat, vec3 } from 'gl-matrix';
import { computePlacement } from '../../viewer/xr/placement';

const HEAD_POSITION = [1, 1.6, 2];

const createHeadPose = (...degrees) =>
  mat4.fromRotationTranslation([], quat.fromEuler([], ...degrees), HEAD_POSITION);

const getOffsetFromHead = placement =>
  vec3.subtract([], mat4.getTranslation([], placement), HEAD_POSITION);

const matchVector = vector => vector.map(value => expect.closeTo(value, 6));

test('computePlacement carries the anchor from head space into the room', () => {
  const anchorPose = mat4.fromTranslation([], [0.1, 0.2, -0.6]);
  const placement = computePlacement(createHeadPose(0, 90, 0), anchorPose);
  expect(getOffsetFromHead(placement)).toEqual(matchVector([-0.6, 0.2, -0.1]));
});

test.each([
  ['too near', [0, 0.2, -0.15], [0, 0.2, -0.55]],
  ['too far', [0, 0.2, -4], [0, 0.2, -0.9]],
  ['behind the wearer', [9, 0, 3], [0.275, 0, -0.55]],
])('computePlacement moves an anchor that is %s into view', (_, position, expectedOffset) => {
  const placement = computePlacement(createHeadPose(0, 0, 0), mat4.fromTranslation([], position));
  expect(getOffsetFromHead(placement)).toEqual(matchVector(expectedOffset));
});

test('computePlacement without an anchor is level, faces the head and is at arm’s length', () => {
  const angle = fc.integer({ min: -180, max: 180 });
  fc.assert(
    fc.property(angle, angle, angle, (...degrees) => {
      const placement = computePlacement(createHeadPose(...degrees), null);
      const offset = getOffsetFromHead(placement);
      expect(placement[1]).toBeCloseTo(0, 6);
      expect(vec3.dot(placement.slice(8, 11), vec3.normalize([], offset))).toBeCloseTo(-1, 6);
      expect(vec3.length(offset)).toBeCloseTo(0.63, 1);
    }),
    { seed: 7, examples: [[-90, 0, 0]] },
  );
});
