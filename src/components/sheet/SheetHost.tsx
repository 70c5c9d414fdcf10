import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/geometry/shapes';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** How far the open sheet reaches into its host from each edge, in points. */
interface SheetOcclusion {
  bottom: number;
  right: number;
}

interface SheetHostValue extends Size {
  /** True in landscape, where a sheet becomes a panel at the right edge. */
  isSidePanel: boolean;
  /** True on small phones, where rows of controls take a compact form. */
  isNarrow: boolean;
  setOcclusion: (occlusion: SheetOcclusion | null) => void;
}

interface SheetHostProps {
  children: ReactNode;
}

const REGULAR_WIDTH = 375;

const HostContext = createContext<SheetHostValue | null>(null);
const OcclusionContext = createContext<SheetOcclusion | null>(null);

/** Fills a screen that shows one `Sheet` at a time, and tells its content what the sheet covers. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const [occlusion, setOcclusion] = useState<SheetOcclusion | null>(null);
  const host = useMemo(
    () =>
      size && {
        ...size,
        isSidePanel: size.width > size.height,
        isNarrow: size.width < REGULAR_WIDTH,
        setOcclusion,
      },
    [size],
  );
  return (
    <View style={styles.host} onLayout={onLayout}>
      {host && (
        <HostContext value={host}>
          <OcclusionContext value={occlusion}>{children}</OcclusionContext>
        </HostContext>
      )}
    </View>
  );
}

export function useSheetHost(): SheetHostValue {
  const host = useContext(HostContext);
  if (!host) {
    throw new Error('useSheetHost requires a SheetHost ancestor');
  }
  return host;
}

/** Returns null while no sheet is open. */
export function useSheetOcclusion(): SheetOcclusion | null {
  return useContext(OcclusionContext);
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
});
