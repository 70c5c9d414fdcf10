import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PatchLayer } from '../../components/face/PatchLayer';
import { WireframeLayer } from '../../components/face/WireframeLayer';
import { FaceIllustration } from '../../components/stage/FaceIllustration';
import type { Framing } from '../../domain/geometry/frontalFrame';
import { EXAMPLE_GUIDANCE } from '../../domain/guidance/principleGuidance';
import { decodeMeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { useStoreSelector } from '../../store/hooks';
import { selectStreamContent } from '../../store/reviewSelectors';
import { VISOR_ASPECT_RATIO, VisorArtwork } from './VisorArtwork';

interface HeadsetPreviewProps {
  width: number;
  /** While connected, the picture shows no example in place of a missing plan. */
  isConnected: boolean;
}

/** Wide enough that the height alone sets the size of the face. */
const FRAMING: Framing = { width: 12, height: 1.52, offsetY: -0.07 };

/** A headset whose visor shows the frozen or saved face, or else the reference face. */
export function HeadsetPreview({ width, isConnected }: HeadsetPreviewProps): ReactElement {
  const { meshSnapshot, guidance } = useStoreSelector(selectStreamContent);
  const vertices = meshSnapshot ? decodeMeshSnapshot(meshSnapshot).vertices : undefined;
  const items = meshSnapshot || isConnected ? guidance : EXAMPLE_GUIDANCE;
  const size = { width, height: width / VISOR_ASPECT_RATIO };
  return (
    <View aria-hidden style={[styles.preview, size]}>
      <VisorArtwork />
      <FaceIllustration {...size} vertices={vertices} framing={FRAMING}>
        {mesh => (
          <>
            <WireframeLayer mesh={mesh} />
            <PatchLayer mesh={mesh} guidance={items} />
          </>
        )}
      </FaceIllustration>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
});
