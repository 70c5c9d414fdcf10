import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LabelledSlider } from '../../../components/LabelledSlider';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { useSheetHost, useSheetOcclusion } from '../../../components/sheet/SheetHost';
import { SheetScrollView } from '../../../components/sheet/SheetScrollView';
import { colours, sizes } from '../../../config/theme';
import { findOverlay, OVERLAYS } from '../../../domain/geometry/overlay/overlays';
import { clampValue } from '../../../domain/geometry/shapes';
import { MIN_OPACITY } from '../../../domain/settings/settings';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { selectReviewContent } from '../../../store/reviewSelectors';
import { setOverlayOpacity } from '../../../store/slices/reviewSlice';
import { OverlayOption } from './OverlayOption';

interface OverlaySheetProps {
  onClose: () => void;
}

const OPTIONS = [{ id: null, name: 'None' }, ...OVERLAYS];
/** Sizes in points. */
const PREVIEW_SIZES = { phone: 76, tablet: 94 };
const MIN_PREVIEW_SPACING = 6;
/** In a shorter host the whole grid would hide the face, so it scrolls. */
const MIN_FITTED_HOST_HEIGHT = 720;

/** The overlay picker, with the opacity slider of the active overlay. */
export function OverlaySheet({ onClose }: OverlaySheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { overlayId, viewState } = useStoreSelector(state => selectReviewContent(state, 'live'));
  const host = useSheetHost();
  const gridWidth = (useSheetOcclusion()?.right || host.width) - sizes.screenMargin * 2;
  const isTablet = Math.min(host.width, host.height) > sizes.readableWidth;
  const previewSize = PREVIEW_SIZES[isTablet ? 'tablet' : 'phone'];
  const columnWidth = (previewSize + MIN_PREVIEW_SPACING) * Math.max(PixelRatio.getFontScale(), 1);
  const columnCount = clampValue(Math.floor(gridWidth / columnWidth), 2, OPTIONS.length);
  const overlay = findOverlay(overlayId);
  const opacityPercent = Math.round(viewState.overlayOpacity * 100);

  return (
    <Sheet
      label="Overlays"
      fitsContent={host.height >= MIN_FITTED_HOST_HEIGHT}
      onClose={onClose}
      header={
        <SheetHeader
          title="Overlays"
          subtitle={overlay?.description ?? 'Drawing guides, not goals'}
          onClose={onClose}
        />
      }
    >
      <SheetScrollView style={host.isSidePanel && styles.sidePanelGrid}>
        <View role="radiogroup" aria-label="Overlay" style={styles.grid}>
          {OPTIONS.map(({ id, name }) => (
            <OverlayOption
              key={name}
              overlayId={id}
              name={name}
              isSelected={id === (overlay?.id ?? null)}
              columnCount={columnCount}
              previewSize={previewSize}
            />
          ))}
        </View>
      </SheetScrollView>
      <View style={styles.footer}>
        {overlay ? (
          <LabelledSlider
            key={overlay.id}
            label="Opacity"
            accessibilityLabel={`${overlay.name} opacity`}
            value={opacityPercent}
            valueText={`${opacityPercent}%`}
            minimum={MIN_OPACITY * 100}
            maximum={100}
            step={5}
            onChange={percent =>
              dispatch(setOverlayOpacity({ overlayId: overlay.id, opacity: percent / 100 }))
            }
          />
        ) : (
          <AppText colour={colours.textSecondary}>Choose an overlay to set its opacity.</AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  sidePanelGrid: { flexGrow: 0 },
  footer: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget + 1,
    paddingHorizontal: sizes.screenMargin + 4,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
});
