import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colours, COMPACT_FONT_SCALE, radii, shadows, sizes } from '../../config/theme';
import { clampValue } from '../../domain/geometry/shapes';
import type { WritableObservable } from '../../domain/observable';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useObservable } from '../../hooks/useObservable';

interface DividerSliderProps {
  /** The share of the stage's width that is bare. */
  dividerRatio: WritableObservable<number>;
}

const HANDLE_SIZE = sizes.touchTarget;
/** A side that is narrower than this, in points, has no room for its label beside the handle. */
const MIN_LABELLED_WIDTH = 112;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The change of `dividerRatio` for each accessibility action and each key. */
const RATIO_STEPS: Partial<Record<string, number>> = {
  increment: 0.1,
  decrement: -0.1,
  ArrowRight: 0.1,
  ArrowLeft: -0.1,
  End: 1,
  Home: -1,
};

/** The handle that moves the divider between bare and applied, and the label of each side. */
export function DividerSlider({ dividerRatio }: DividerSliderProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const width = size?.width ?? HANDLE_SIZE;
  const ratio = useObservable(dividerRatio);
  const barePercent = Math.round(ratio * 100);
  const handleLeft = clampValue(ratio * width - HANDLE_SIZE / 2, 0, width - HANDLE_SIZE);

  const setRatio = (value: number): void => dividerRatio.setValue(clampValue(value, 0, 1));
  const stepRatio = (command: string): void =>
    setRatio(dividerRatio.getValue() + (RATIO_STEPS[command] ?? 0));

  // The handle moves under the finger, so the drag is measured in window coordinates.
  const pointerOffset = useRef(0);
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: ({ absoluteX }) => {
      pointerOffset.current = absoluteX - dividerRatio.getValue() * width;
    },
    onUpdate: ({ absoluteX }) => setRatio((absoluteX - pointerOffset.current) / width),
  });

  // Spread because React Native's type declarations omit View's `onKeyDown`.
  const keyboardProps = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void {
      if (event.nativeEvent.key in RATIO_STEPS) {
        event.preventDefault();
        stepRatio(event.nativeEvent.key);
      }
    },
  };

  const renderLabel = (label: string, sideRatio: number): ReactElement => (
    <View
      aria-hidden
      style={[styles.label, sideRatio * width < MIN_LABELLED_WIDTH && styles.hidden]}
    >
      <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.track, !size && styles.hidden]} onLayout={onLayout}>
      {renderLabel('Bare', ratio)}
      {renderLabel('Applied', 1 - ratio)}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label="Compare bare and applied"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={barePercent}
          aria-valuetext={`${barePercent}% bare, ${100 - barePercent}% applied`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event => stepRatio(event.nativeEvent.actionName)}
          {...keyboardProps}
          collapsable={false}
          style={[styles.handle, { left: handleLeft }]}
        >
          <Icon icon={faRightLeft} colour={colours.textInverse} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 12,
    height: HANDLE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  label: {
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colours.floating,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.selected,
    boxShadow: shadows.floating,
    cursor: 'pointer',
  },
});
