import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { sizes } from '../config/theme';
import type { Point } from '../domain/geometry/shapes';

interface DoubleTapGuardProps {
  children: ReactNode;
}

export const DOUBLE_TAP_INTERVAL_MS = 300;
/** A control that unmounts within this time of a touch was removed by that touch. */
const MAX_UNMOUNT_DELAY_MS = 1000;

const BlockPointContext = createContext<((pagePoint: Point) => void) | null>(null);

/**
 * When a tap removes its control, the second tap of a double tap would press whichever control
 * replaces it. This blocks that one point for `DOUBLE_TAP_INTERVAL_MS`.
 */
export function DoubleTapGuard({ children }: DoubleTapGuardProps): ReactElement {
  const container = useRef<View>(null);
  const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

  const blockPoint = useCallback(({ x, y }: Point) => {
    const origin = container.current?.getBoundingClientRect();
    setPosition(origin ? { left: x - origin.x, top: y - origin.y } : null);
  }, []);

  useEffect(() => {
    if (position) {
      const timeoutId = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [position]);

  return (
    <View ref={container} style={styles.container}>
      <BlockPointContext value={blockPoint}>{children}</BlockPointContext>
      {position && <View collapsable={false} style={[styles.blocker, position]} />}
    </View>
  );
}

/** Returns the `onPressIn` handler that reports a control to the `DoubleTapGuard`. */
export function useDoubleTapGuard(): (event: GestureResponderEvent) => void {
  const blockPoint = useContext(BlockPointContext);
  const lastTouch = useRef<(Point & { timeMs: number }) | null>(null);

  useLayoutEffect(
    () => () => {
      if (lastTouch.current && Date.now() - lastTouch.current.timeMs < MAX_UNMOUNT_DELAY_MS) {
        blockPoint?.(lastTouch.current);
      }
    },
    [blockPoint],
  );

  return ({ nativeEvent: { pageX, pageY } }) => {
    // A key press has no coordinates.
    lastTouch.current = pageX === undefined ? null : { x: pageX, y: pageY, timeMs: Date.now() };
  };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
});
