import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colours, radii } from '../../../config/theme';
import { useAfterPaint } from '../../../hooks/useAfterPaint';
import { useStoreDispatch } from '../../../store/hooks';
import { setLiveLayers } from '../../../store/reviewThunks';
import { OverlayPreview } from './OverlayPreview';

interface OverlayOptionProps {
  /** Null is the "None" option. */
  overlayId: string | null;
  name: string;
  isSelected: boolean;
  columnCount: number;
  previewSize: number;
}

export const OverlayOption = memo(
  ({ overlayId, name, isSelected, columnCount, previewSize }: OverlayOptionProps): ReactElement => {
    const dispatch = useStoreDispatch();
    const isPreviewMounted = useAfterPaint();
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => dispatch(setLiveLayers({ overlayId }))}
        style={[styles.option, { width: `${Math.floor(100 / columnCount)}%` }]}
      >
        <View aria-hidden style={[styles.preview, isSelected && styles.selectedPreview]}>
          <View style={{ width: previewSize, height: previewSize }}>
            {isPreviewMounted && <OverlayPreview overlayId={overlayId} size={previewSize} />}
          </View>
        </View>
        <AppText
          variant="captionStrong"
          colour={isSelected ? colours.text : colours.textSecondary}
          style={styles.name}
        >
          {name}
        </AppText>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 4 },
  preview: {
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colours.transparent,
    backgroundColor: colours.raised,
  },
  selectedPreview: { borderColor: colours.selected },
  name: { paddingHorizontal: 4, textAlign: 'center' },
});
