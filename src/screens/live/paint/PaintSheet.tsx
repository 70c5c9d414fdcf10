import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { LabelledSlider } from '../../../components/LabelledSlider';
import { ColourLegend } from '../../../components/panel/ColourLegend';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetFooter } from '../../../components/sheet/SheetFooter';
import { useSheetHost } from '../../../components/sheet/SheetHost';
import { SheetScrollView } from '../../../components/sheet/SheetScrollView';
import { MAX_BRUSH_RADIUS, MIN_BRUSH_RADIUS } from '../../../domain/mesh/brush';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { finishPainting } from '../../../store/paintThunks';
import {
  clearSelection,
  selectHasSelection,
  setBrushRadius,
} from '../../../store/slices/paintSlice';
import { showToast } from '../../../store/slices/shellSlice';
import { PaintPalette } from './PaintPalette';
import { PaintStatus } from './PaintStatus';

interface PaintSheetProps {
  onClose: () => void;
}

export function PaintSheet({ onClose }: PaintSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const hasSelection = useStoreSelector(selectHasSelection);
  const brushRadius = useStoreSelector(state => state.paint.brushRadius);
  const { isSidePanel } = useSheetHost();

  const dismissSheet = (): void => {
    if (hasSelection) {
      dispatch(showToast({ kind: 'success', message: 'Selection kept – open Paint to continue' }));
    }
    onClose();
  };

  return (
    <Sheet label="Paint" header={<PaintStatus />} fitsContent onClose={dismissSheet}>
      <SheetScrollView>
        <PaintPalette />
        <LabelledSlider
          label="Brush"
          accessibilityLabel="Brush radius"
          valueText={`Radius ${brushRadius}`}
          value={brushRadius}
          minimum={MIN_BRUSH_RADIUS}
          maximum={MAX_BRUSH_RADIUS}
          onChange={radius => dispatch(setBrushRadius(radius))}
        />
        {isSidePanel && <ColourLegend />}
      </SheetScrollView>
      <SheetFooter>
        <Button
          label="Clear selection"
          isLarge
          disabled={!hasSelection}
          onPress={() => dispatch(clearSelection())}
          style={styles.action}
        />
        <Button
          label="Done"
          variant="primary"
          onPress={() => dispatch(finishPainting())}
          style={styles.action}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: 140 },
});
