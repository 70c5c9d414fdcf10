import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  EFFECTS,
  LEGEND_COLOURS,
  PRODUCT_CATEGORIES,
} from '../../../src/domain/guidance/guidanceSchema';
import {
  getEffectName,
  getProductName,
  getRegionName,
  getSkinToneName,
  LEGEND,
} from '../../../src/domain/guidance/phrases';
import { getReason } from '../../../src/domain/guidance/regionPhrases';
import { GENERAL_REGION, SURFACES } from '../../../src/domain/guidance/surfaces';
import { SKIN_TONES } from '../../../src/domain/settings/skinTone';

const PHRASE_DIRECTORY = join(__dirname, '../../../src/assets/phrases');
const PHRASE_FILES = readdirSync(PHRASE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  name => name.endsWith('.json'),
);

const FORBIDDEN_PATTERNS = [
  /\b(scor(e|ing)|grad(e|ing)|rating|rank)/i,
  /\b(flaw|defect|imperfect|blemish|problem|abnormal|ugly)/i,
  /(attractive|\b(beaut|pretty|handsome|perfect|ideal|flatter(s|ing)|youthful|slimm))/i,
  /\b(maybelline|l.or[eé]al|fenty|nars|mac|nyx|revlon|rimmel|dior|chanel|clinique|sephora|glossier|tilbury|lauder|beautyblender)\b|[®™]/i,
  /\b(left|right)(-hand)? (side|cheek|temple|eye|jaw)|\byour (left|right)\b/i,
];

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

const isForbidden = (text: string) => FORBIDDEN_PATTERNS.some(pattern => pattern.test(text));

describe('wording', () => {
  test.each(PHRASE_FILES)('%s has no judgement, brand or named side', fileName => {
    const phrases = listStrings(JSON.parse(readFileSync(join(PHRASE_DIRECTORY, fileName), 'utf8')));
    expect(phrases).not.toHaveLength(0);
    expect(phrases.filter(isForbidden)).toEqual([]);
  });

  test.each([
    'Your score',
    'Grade A',
    'Flawless',
    'Unattractive',
    'A NARS blush',
    'The left cheek',
  ])('the check rejects "%s"', text => {
    expect(isForbidden(text)).toBe(true);
  });

  test.each(EFFECTS)('the reason to %s the lips does not mention size', effect => {
    expect(getReason('lips', effect)).not.toMatch(
      /\b(size|thin|full|plump|big|small|wide|narrow)/i,
    );
  });
});

describe('completeness', () => {
  test('every region and effect has a sentence of its own', () => {
    const regions = [...SURFACES.map(({ id }) => id), GENERAL_REGION];
    const reasons = regions.flatMap(region => EFFECTS.map(effect => getReason(region, effect)));
    expect(new Set(reasons).size).toBe(13 * 8);
    expect(reasons.filter(reason => !/^[A-Z].{30,85}\.$/.test(reason))).toEqual([]);
  });

  test.each([
    ['effect', EFFECTS.map(getEffectName)],
    ['product', PRODUCT_CATEGORIES.map(getProductName)],
    ['skin tone', SKIN_TONES.map(getSkinToneName)],
    ['surface', SURFACES.map(({ id }) => getRegionName(id))],
    ['legend', LEGEND.flatMap(({ name, shortLabel, meaning }) => [name, shortLabel, meaning])],
  ])('every %s label is present and distinct', (_, labels) => {
    expect([...new Set(labels)]).toEqual(
      labels.map(() => expect.stringMatching(/^[A-Z][a-z ,-]+$/)),
    );
  });

  test('the legend lists the seven colours in order', () => {
    expect(LEGEND.map(({ colour }) => colour)).toEqual(LEGEND_COLOURS);
  });
});

describe('getRegionName', () => {
  test.each([
    ['temple', 'Temples'],
    ['templeLeft', 'Temple'],
    ['templeRight', 'Temple'],
    ['cheekToTempleLeft', 'Cheek to temple'],
  ])('names %s "%s"', (region, expectedName) => {
    expect(getRegionName(region)).toBe(expectedName);
  });

  test.each(['paintedArea', '', 'earLeft', 'chinLeft', '__proto__', 'constructor'])(
    'gives "%s" the general name',
    region => {
      expect(getRegionName(region)).toBe('Painted area');
    },
  );
});
