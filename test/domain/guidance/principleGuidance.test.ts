import * as v from 'valibot';
import {
  EFFECTS,
  guidanceListSchema,
  LEGEND_COLOURS,
} from '../../../src/domain/guidance/guidanceSchema';
import { createPrincipleGuidance } from '../../../src/domain/guidance/principleGuidance';

describe('createPrincipleGuidance', () => {
  test.each(EFFECTS)('returns valid, unmeasured items for %s', effect => {
    const items = v.parse(guidanceListSchema, createPrincipleGuidance(effect));
    expect(new Set(items.map(item => item.effect))).toEqual(new Set([effect]));
    for (const item of items) {
      expect(item.vertexIds).toContain(item.arrowTo);
      expect(item.measurement).toBeUndefined();
    }
  });

  test('the eight effects cover the seven legend colours', () => {
    const colours = EFFECTS.flatMap(createPrincipleGuidance).map(({ colour }) => colour);
    expect(new Set(colours)).toEqual(new Set(LEGEND_COLOURS));
  });
});
