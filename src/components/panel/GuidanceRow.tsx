import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, fonts, legendTextColours, radii, sizes } from '../../config/theme';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import { getEffectName, getProductName, getRegionName } from '../../domain/guidance/phrases';
import { useStoreDispatch } from '../../store/hooks';
import { removeManualItem } from '../../store/slices/draftSlice';
import { highlightItems, type ReviewScope } from '../../store/slices/reviewSlice';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { formatVertexCount } from './formatVertexCount';
import { GuidanceActions } from './GuidanceActions';
import { StepBadge } from './StepBadge';

interface GuidanceRowProps {
  scope: ReviewScope;
  item: Guidance;
  stepNumber: number;
  isSelected: boolean;
}

export const GuidanceRow = memo(
  ({ scope, item, stepNumber, isSelected }: GuidanceRowProps): ReactElement => {
    const dispatch = useStoreDispatch();
    const regionName = getRegionName(item.region);
    const toggleSelection = (): void => {
      dispatch(
        highlightItems({
          scope,
          panelMode: 'list',
          selectedGuidanceIds: isSelected ? [] : [item.id],
        }),
      );
    };
    return (
      <View testID="guidance-row" style={[styles.card, isSelected && styles.selectedCard]}>
        <Touchable aria-expanded={isSelected} onPress={toggleSelection} style={styles.summary}>
          <StepBadge colour={item.colour} stepNumber={stepNumber} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <AppText variant="subheading">{regionName}</AppText>
              <AppText variant="caption" colour={colours.textSecondary}>
                {getProductName(item.productCategory)}
              </AppText>
            </View>
            <AppText colour={colours.textSecondary}>
              <AppText colour={legendTextColours[item.colour]} style={styles.effect}>
                {getEffectName(item.effect)}.
              </AppText>{' '}
              {item.reason}
            </AppText>
          </View>
        </Touchable>
        {item.source === 'manual' && (
          <View style={styles.manualRow}>
            <AppText variant="captionStrong" colour={legendTextColours.cyan} style={styles.text}>
              Painted by you · {formatVertexCount(item.vertexIds.length)}
            </AppText>
            {scope === 'live' && (
              <IconButton
                icon={faTrashCan}
                label={`Remove painted item: ${regionName}`}
                background="transparent"
                onPress={() => dispatch(removeManualItem(item.id))}
              />
            )}
          </View>
        )}
        {isSelected && <GuidanceActions scope={scope} item={item} />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colours.transparent,
    backgroundColor: colours.card,
  },
  selectedCard: { borderColor: colours.textSecondary },
  summary: { flexDirection: 'row', gap: 12, padding: 12 },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  effect: { fontFamily: fonts.semiBold },
  manualRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginLeft: 52,
    paddingRight: 4,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
});
