import labels from '../../assets/phrases/labels.json';
import shadeTable from '../../assets/phrases/shades.json';
import type { SkinTone } from '../settings/skinTone';
import {
  LEGEND_COLOURS,
  type Effect,
  type LegendColour,
  type ProductCategory,
} from './guidanceSchema';
import { getRegionPhrases } from './regionPhrases';
import { parseRegion } from './surfaces';

export const LEGEND: {
  colour: LegendColour;
  name: string;
  shortLabel: string;
  meaning: string;
}[] = LEGEND_COLOURS.map(colour => ({ colour, ...labels.legend[colour] }));

export const NOTICES = labels.notices;

/** Returns a name that never says left or right. Any unknown `region` gets the general name. */
export function getRegionName(region: string): string {
  const { name, sideName = name } = getRegionPhrases(region);
  return parseRegion(region)?.side ? sideName : name;
}

export function getEffectName(effect: Effect): string {
  return labels.effects[effect];
}

export function getProductName(productCategory: ProductCategory): string {
  return labels.products[productCategory];
}

export function getSkinToneName(skinTone: SkinTone): string {
  return labels.skinTones[skinTone];
}

export function getShadeAdvice(productCategory: ProductCategory, skinTone: SkinTone): string {
  const advice = shadeTable[productCategory];
  return typeof advice === 'string' ? advice : advice[skinTone];
}
