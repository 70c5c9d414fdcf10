import type { Guidance, LegendColour } from '../guidance/guidanceSchema';

type Emphasis = 'normal' | 'selected' | 'dimmed';

/** Items that look alike and are drawn as one set of paths, to keep the node count low. */
export interface PatchGroup {
  key: string;
  colour: LegendColour;
  emphasis: Emphasis;
  items: Guidance[];
}

function getEmphasis(item: Guidance, selectedIds: readonly string[]): Emphasis {
  if (selectedIds.length === 0) {
    return 'normal';
  }
  return selectedIds.includes(item.id) ? 'selected' : 'dimmed';
}

/** An arrow is hidden while another item is selected; a mint arrow shows only while selected. */
export function isArrowShown(item: Guidance, selectedIds: readonly string[]): boolean {
  const emphasis = getEmphasis(item, selectedIds);
  return emphasis === 'selected' || (emphasis === 'normal' && item.colour !== 'mint');
}

function getStackingOrder({ colour, emphasis, items }: PatchGroup): number {
  if (emphasis === 'selected') {
    return 3;
  }
  return items[0].source === 'manual' ? 2 : Number(colour !== 'mint');
}

/** Returns the groups in drawing order: mint, automatic, manual, selected. */
export function groupPatches(
  guidance: readonly Guidance[],
  selectedIds: readonly string[],
): PatchGroup[] {
  const groups = new Map<string, PatchGroup>();
  for (const item of guidance) {
    const emphasis = getEmphasis(item, selectedIds);
    // Manual items may overlap, so each keeps its own paths.
    const key = item.source === 'manual' ? item.id : `${item.colour}-${emphasis}`;
    const group = groups.get(key) ?? { key, colour: item.colour, emphasis, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) => getStackingOrder(first) - getStackingOrder(second),
  );
}
