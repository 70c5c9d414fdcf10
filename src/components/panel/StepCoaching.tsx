import type { ReactElement } from 'react';
import { colours } from '../../config/theme';
import { getCoaching, getNaturalCoaching } from '../../domain/guidance/coaching';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import { getRegionName, NOTICES } from '../../domain/guidance/phrases';
import { useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { AppText } from '../AppText';
import { FactRow } from '../FactRow';
import { SkinTonePicker } from '../SkinTonePicker';

interface StepCoachingProps {
  /** One numbered item, or every mint item. */
  items: Guidance[];
}

/** Why, where, with what and in which direction to apply one step. */
export function StepCoaching({ items }: StepCoachingProps): ReactElement {
  const skinTone = useStoreSelector(state => selectSettings(state).skinTone);
  const [item] = items;
  const isNatural = item.colour === 'mint';
  const { reason, where, shade, tool, blend, check } = isNatural
    ? getNaturalCoaching(skinTone)
    : { ...getCoaching(item, skinTone), reason: item.reason };
  return (
    <>
      <AppText colour={colours.textSecondary}>{reason}</AppText>
      <FactRow label="Where" value={where} />
      <FactRow label="Tool" value={tool} />
      <FactRow label="Blend" value={blend} />
      <FactRow label="Check" value={check} />
      <FactRow label="Shade" value={shade} />
      <SkinTonePicker />
      {isNatural &&
        items.map(naturalItem => {
          const coaching = getCoaching(naturalItem, skinTone);
          return (
            <AppText key={naturalItem.id} colour={colours.textSecondary}>
              <AppText variant="label">{getRegionName(naturalItem.region)}.</AppText>{' '}
              {coaching.blend}. {coaching.check}.
            </AppText>
          );
        })}
      {isNatural && (
        <AppText variant="caption" colour={colours.textSecondary}>
          {NOTICES.meshUnchanged}
        </AppText>
      )}
    </>
  );
}
