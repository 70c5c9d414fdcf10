import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../config/theme';
import { useSheetOcclusion } from '../sheet/SheetHost';

interface StageToolbarProps extends Pick<ViewProps, 'onLayout'> {
  /** Spread from edge to edge, wrapping when they do not fit. */
  children: ReactNode;
}

/** The controls along the top of a `FaceStage`. Pass its measured height as `topInset`. */
export function StageToolbar({ children, onLayout }: StageToolbarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const right = useSheetOcclusion()?.right ?? 0;
  return (
    <View style={[styles.toolbar, { paddingTop: top + 12, right }]} onLayout={onLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
});
