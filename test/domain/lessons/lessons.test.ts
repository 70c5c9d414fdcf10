import { EFFECTS, LEGEND_COLOURS } from '../../../src/domain/guidance/guidanceSchema';
import { getLesson, LESSONS } from '../../../src/domain/lessons/lessons';
import { SKIN_TONES } from '../../../src/domain/settings/skinTone';

test('LESSONS covers each effect once, every legend colour and every skin tone', () => {
  expect(LESSONS.map(lesson => lesson.effect).sort()).toEqual([...EFFECTS].sort());
  expect(new Set(LESSONS.map(lesson => lesson.colour))).toEqual(new Set(LEGEND_COLOURS));
  expect(new Set(LESSONS.map(lesson => lesson.card.skinTone))).toEqual(new Set(SKIN_TONES));
});

test.each(['advance', 'recede', 'lift', 'warm', 'mattify', 'keepNatural'] as const)(
  'the %s lesson has every section and an Effect view',
  effect => {
    const { where, steps, mistakes, productCategories, appliedGuidance } = getLesson(effect);
    for (const section of [where, steps, mistakes, productCategories, appliedGuidance]) {
      expect(section?.length).toBeGreaterThan(0);
    }
  },
);

test('the keepNatural lesson applies products only outside its mint areas', () => {
  const { guidance, appliedGuidance } = getLesson('keepNatural');
  const mintVertexIds = guidance.flatMap(item => item.vertexIds);
  const appliedVertexIds = appliedGuidance.flatMap(item => item.vertexIds);
  expect(appliedVertexIds.filter(vertexId => mintVertexIds.includes(vertexId))).toEqual([]);
});

test('the select lesson has no product and no Effect view', () => {
  expect(getLesson('select')).toMatchObject({ productCategories: [], appliedGuidance: [] });
});
