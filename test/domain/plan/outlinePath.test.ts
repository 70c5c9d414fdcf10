import {
  buildOutlinePath,
  OUTLINE_PATH_PATTERN,
  OUTLINE_SIZE,
} from '../../../src/domain/plan/outlinePath';
import { createReplayVertices, REPLAY_FACE_IDS } from '../../support/meshFixtures';

test.each(REPLAY_FACE_IDS)(
  'buildOutlinePath draws four loops that fill the square for %s',
  faceId => {
    const path = buildOutlinePath(createReplayVertices(faceId));
    const coordinates = path.match(/-?\d+/g).map(value => Number(value) / OUTLINE_SIZE);
    expect(path).toMatch(OUTLINE_PATH_PATTERN);
    expect(path.match(/Z/g)).toHaveLength(4);
    expect(Math.min(...coordinates)).toBeCloseTo(0.1, 1);
    expect(Math.max(...coordinates)).toBeCloseTo(0.9, 1);
  },
);
