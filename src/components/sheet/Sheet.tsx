import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, sizes } from '../../config/theme';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useLargeText } from '../../hooks/useLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSheetHost } from './SheetHost';
import { useSheetPresence } from './useSheetPresence';

interface SheetProps {
  /** The accessible name. */
  label: string;
  /** Stays above the content and drags the sheet; usually a `SheetHeader`. */
  header: ReactNode;
  /** Put anything that can overflow in a `SheetScrollView`. */
  children: ReactNode;
  /** Makes the sheet as tall as its content. Otherwise it has two fixed heights. */
  fitsContent?: boolean;
  /** Called on a drag downwards and on Android's back button. Without it the sheet stays open. */
  onClose?: () => void;
}

const RESTING_HEIGHT_RATIO = 0.47;
const EXPANDED_HEIGHT_RATIO = 0.7;
const MIN_RESTING_HEIGHT = 300;
const DRAG_THRESHOLD = 64;
/** Release velocity counts as the distance that it would cover in this time. */
const FLING_SECONDS = 0.1;

/** A draggable bottom sheet, or a side panel in landscape. It is open while it is mounted. */
export function Sheet({ label, header, children, fitsContent, onClose }: SheetProps): ReactElement {
  const host = useSheetHost();
  const insets = useSafeAreaInsets();
  const [measuredSize, onLayout] = useLayoutSize();
  const [isExpanded, setExpanded] = useState(useLargeText());
  const { offset, settleSheet } = useSheetPresence(onClose);
  const isContentMounted = useAfterPaint() || fitsContent;

  const { isSidePanel, setOcclusion } = host;
  const width = Math.min(sizes.sidePanel, host.width / 2);
  const maxHeight = host.height * EXPANDED_HEIGHT_RATIO;
  const restingHeight = Math.max(host.height * RESTING_HEIGHT_RATIO, MIN_RESTING_HEIGHT);
  const height = isExpanded ? maxHeight : Math.min(restingHeight, maxHeight);
  const coveredHeight = fitsContent ? (measuredSize?.height ?? 0) : height;

  useLayoutEffect(() => {
    setOcclusion(isSidePanel ? { bottom: 0, right: width } : { bottom: coveredHeight, right: 0 });
    return () => setOcclusion(null);
  }, [setOcclusion, isSidePanel, width, coveredHeight]);

  const dragGesture = usePanGesture({
    enabled: !isSidePanel,
    activeOffsetY: [-8, 8],
    onUpdate: ({ translationY }) =>
      offset.setValue(Math.max(translationY, fitsContent ? 0 : height - maxHeight)),
    onDeactivate: ({ translationY, velocityY }) => {
      const distance = translationY + velocityY * FLING_SECONDS;
      if (distance > DRAG_THRESHOLD && !isExpanded) {
        onClose?.();
      } else if (Math.abs(distance) > DRAG_THRESHOLD && !fitsContent) {
        setExpanded(distance < 0);
        offset.setValue(0);
      }
      settleSheet();
    },
  });

  return (
    <Animated.View
      role="region"
      aria-label={label}
      onLayout={onLayout}
      style={[
        styles.sheet,
        { paddingBottom: Math.max(insets.bottom, 12) },
        isSidePanel
          ? [
              styles.sidePanel,
              { width, paddingTop: insets.top, transform: [{ translateX: offset }] },
            ]
          : [
              styles.bottomSheet,
              fitsContent ? { maxHeight } : { height },
              { transform: [{ translateY: offset }] },
            ],
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={[styles.handle, isSidePanel && styles.hidden]} />
          {header}
        </View>
      </GestureDetector>
      {isContentMounted && children}
      {!isSidePanel && <View style={[styles.underlay, { height: maxHeight - height }]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    backgroundColor: colours.sheet,
  },
  bottomSheet: { left: 0, borderTopRightRadius: radii.sheet },
  sidePanel: { top: 0, borderBottomLeftRadius: radii.sheet },
  header: { paddingHorizontal: sizes.screenMargin, paddingBottom: 8 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 8,
    borderRadius: radii.round,
    backgroundColor: colours.track,
  },
  hidden: { opacity: 0 },
  // Fills the gap under a sheet that is being dragged upwards.
  underlay: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    backgroundColor: colours.sheet,
  },
});
