import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPictureSize } from '../../domain/geometry/projection';
import type { Size } from '../../domain/geometry/shapes';
import type { Viewport } from '../../domain/geometry/viewport';
import type { Observable } from '../../domain/observable';
import { useObservable } from '../../hooks/useObservable';

interface StagePictureProps {
  size: Size;
  mirror: boolean;
  viewport: Observable<Viewport>;
  children: ReactNode;
}

/** Applies the mirror and the viewport to the camera picture, without ever resizing it. */
export function StagePicture({
  size,
  mirror,
  viewport,
  children,
}: StagePictureProps): ReactElement {
  const { scale, translateX, translateY } = useObservable(viewport);
  const { width, height } = getPictureSize(size);
  const left = (size.width - width) / 2;
  const top = (size.height - height) / 2;
  const scaleX = mirror ? -scale : scale;
  const transform = [{ translateX }, { translateY }, { scaleX }, { scaleY: scale }];
  return <View style={[styles.picture, { left, top, width, height, transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', pointerEvents: 'none' },
});
