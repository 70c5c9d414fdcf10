import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colours, radii, sizes } from '../../config/theme';
import { OUTLINE_SIZE } from '../../domain/plan/outlinePath';
import { formatPlanDate, UNREADABLE_PLAN_NAME } from '../../domain/plan/planFields';
import type { PlanSummary } from '../../domain/plan/planSchema';
import { useStoreSelector } from '../../store/hooks';
import { selectNotesError } from '../../store/slices/plansSlice';

interface PlanCardProps {
  summary: PlanSummary;
  width: number;
  onOpen: (planId: string) => void;
  onShowActions: (planId: string) => void;
}

const OUTLINE_STROKE_WIDTH = 1.5;
const THUMBNAIL_HEIGHT_RATIO = 0.92;

export const PlanCard = memo(
  ({ summary, width, onOpen, onShowActions }: PlanCardProps): ReactElement => {
    const { id, isReadable } = summary;
    const hasUnsavedNotes = useStoreSelector(state => selectNotesError(state, id) !== null);
    const name = isReadable ? summary.name : UNREADABLE_PLAN_NAME;
    const height = width * THUMBNAIL_HEIGHT_RATIO;
    return (
      <View testID="plan-card" style={{ width }}>
        <Touchable
          onPress={() => (isReadable ? onOpen(id) : onShowActions(id))}
          onLongPress={() => onShowActions(id)}
          style={styles.card}
        >
          <View aria-hidden style={[styles.thumbnail, { height }]}>
            {isReadable ? (
              <Svg width={height} height={height} viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`}>
                <Path
                  d={summary.outlinePath}
                  fill="none"
                  stroke={colours.thumbnailOutline}
                  strokeWidth={(OUTLINE_STROKE_WIDTH * OUTLINE_SIZE) / height}
                  strokeLinejoin="round"
                />
              </Svg>
            ) : (
              <Icon icon={faTriangleExclamation} size={32} colour={colours.warning} />
            )}
          </View>
          <View style={styles.caption}>
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {hasUnsavedNotes && (
              <AppText variant="captionStrong" colour={colours.danger}>
                Notes not saved
              </AppText>
            )}
            <AppText variant="caption" colour={colours.textSecondary} style={styles.date}>
              {isReadable ? formatPlanDate(summary.createdAt) : 'Can be deleted'}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.menu}>
          <IconButton
            icon={faEllipsis}
            label={`Actions for ${name}`}
            background="transparent"
            onPress={() => onShowActions(id)}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.thumbnail,
  },
  caption: { flexGrow: 1, gap: 2, paddingHorizontal: 12, paddingTop: 10, paddingBottom: 14 },
  name: { flexGrow: 1, textAlign: 'left' },
  date: { marginRight: sizes.touchTarget / 2 },
  menu: { position: 'absolute', right: 0, bottom: 0 },
});
