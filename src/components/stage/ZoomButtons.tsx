import { faMagnifyingGlassMinus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassMinus';
import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radii } from '../../config/theme';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '../../domain/geometry/viewport';
import type { Observable } from '../../domain/observable';
import { useObservableSelector } from '../../hooks/useObservable';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { getZoomLevel, type ZoomControl } from './zoomControl';

interface ZoomButtonsProps {
  zoom: Observable<Viewport>;
  onStep: ZoomControl['stepZoom'];
  style: StyleProp<ViewStyle>;
}

/** Zoom for people who cannot pinch. At 1× it is a single button, to keep the face clear. */
export function ZoomButtons({ zoom, onStep, style }: ZoomButtonsProps): ReactElement {
  const scale = useObservableSelector(zoom, getZoomLevel);
  return (
    <View style={[styles.capsule, style]}>
      <IconButton
        icon={faMagnifyingGlassPlus}
        label="Zoom in"
        background="transparent"
        disabled={scale >= MAX_ZOOM}
        onPress={() => onStep(1)}
      />
      {scale > MIN_ZOOM && (
        <>
          <AppText variant="captionStrong" testID="zoom-level">
            {scale}×
          </AppText>
          <IconButton
            icon={faMagnifyingGlassMinus}
            label="Zoom out"
            background="transparent"
            onPress={() => onStep(-1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.floating,
  },
});
