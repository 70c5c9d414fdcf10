import { getCoaching, getNaturalCoaching } from '../../../src/domain/guidance/coaching';
import { EFFECTS, PRODUCT_CATEGORIES } from '../../../src/domain/guidance/guidanceSchema';
import { getShadeAdvice } from '../../../src/domain/guidance/phrases';
import { createSurfaceGuidance } from '../../../src/domain/guidance/surfaceGuidance';
import { SURFACES } from '../../../src/domain/guidance/surfaces';
import { SKIN_TONES } from '../../../src/domain/settings/skinTone';
import { createManualItem } from '../../support/meshFixtures';

const RULE_EFFECTS = {
  depth: ['advance', 'recede', 'keepNatural'],
  lift: ['lift', 'keepNatural'],
  warm: ['warm', 'keepNatural'],
  mattify: ['mattify'],
} as const;
const AUTOMATIC_ITEMS = SURFACES.flatMap(surface =>
  RULE_EFFECTS[surface.rule].map(effect => createSurfaceGuidance({ surface }, effect)),
);
/** A capital, then at most the 42 characters of one row on a 390 pt screen. */
const ROW_TEXT = expect.stringMatching(/^[A-Z].{3,41}$/);
const COMPLETE_COACHING = {
  where: ROW_TEXT,
  shade: ROW_TEXT,
  tool: ROW_TEXT,
  blend: ROW_TEXT,
  check: ROW_TEXT,
};

describe('getCoaching', () => {
  test.each(AUTOMATIC_ITEMS)('$id has complete lines of its own', item => {
    const coaching = getCoaching(item, 'medium');
    const generalCoaching = getCoaching({ ...item, region: '__proto__' }, 'medium');
    expect(coaching).toEqual(COMPLETE_COACHING);
    expect(coaching.where).not.toBe(generalCoaching.where);
    expect(coaching.blend).not.toBe(generalCoaching.blend);
  });

  test.each(EFFECTS)('a manual %s item stays where it was painted', effect => {
    for (const vertexIds of [[15], [35]]) {
      const coaching = getCoaching(createManualItem('manual', effect, vertexIds), 'tan');
      expect(coaching).toEqual(COMPLETE_COACHING);
      expect(coaching.where).toMatch(/you (painted|selected)/);
    }
  });

  test('the skin tone changes the shade alone', () => {
    const item = AUTOMATIC_ITEMS.find(({ effect }) => effect === 'lift')!;
    const lightCoaching = getCoaching(item, 'light');
    expect(lightCoaching.shade).toBe('Soft pink or peach');
    expect(getCoaching(item, 'deep')).toEqual({ ...lightCoaching, shade: 'Berry or deep orange' });
  });
});

test.each(SKIN_TONES)('%s skin has a shade for every product and a natural step', skinTone => {
  for (const productCategory of PRODUCT_CATEGORIES) {
    expect(getShadeAdvice(productCategory, skinTone)).toEqual(ROW_TEXT);
  }
  expect(getNaturalCoaching(skinTone)).toEqual({
    ...COMPLETE_COACHING,
    reason: expect.stringContaining('middle tone'),
  });
});
