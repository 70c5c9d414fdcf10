import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkinTonePicker } from '../../components/SkinTonePicker';
import { sizes } from '../../config/theme';
import { isProductEffect } from '../../domain/geometry/effect/effectShapes';
import { getLesson } from '../../domain/lessons/lessons';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreDispatch } from '../../store/hooks';
import { previewPrinciple } from '../../store/liveThunks';
import { LessonArticle } from './LessonArticle';
import { LessonStage } from './LessonStage';

/** In portrait the picture takes this share of the screen's height. */
const STAGE_HEIGHT_RATIO = 0.5;
/** On a squarer screen the face would not fit beside the text. */
const MIN_LANDSCAPE_ASPECT = 1.15;

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): ReactElement {
  const { effect } = route.params;
  const lesson = getLesson(effect);
  const dispatch = useStoreDispatch();
  const [size, onLayout] = useLayoutSize();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, sizes.screenMargin);
  const isLandscape = size !== null && size.width > size.height * MIN_LANDSCAPE_ASPECT;

  const startPreview = (): void => {
    dispatch(previewPrinciple(effect, isProductEffect(effect) ? 'effect' : 'map'));
    navigation.popToTop();
  };

  return (
    <View style={[styles.fill, { paddingBottom }]} onLayout={onLayout}>
      <ScreenHeader title={lesson.title} onBack={navigation.goBack} />
      {size && (
        <View style={styles.columns}>
          {isLandscape && <LessonStage lesson={lesson} style={styles.sideStage} />}
          <View style={isLandscape ? styles.sidePanel : styles.fill}>
            <ScrollView contentContainerStyle={styles.content}>
              {!isLandscape && (
                <LessonStage
                  lesson={lesson}
                  style={{ height: Math.round(size.height * STAGE_HEIGHT_RATIO) }}
                />
              )}
              <View style={styles.readable}>
                <SkinTonePicker />
                <LessonArticle lesson={lesson} />
              </View>
            </ScrollView>
            <View style={styles.footer}>
              <Button
                variant="primary"
                label="Try it on my face"
                onPress={startPreview}
                style={styles.readable}
              />
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: 8 },
  sideStage: { flex: 1, marginLeft: sizes.screenMargin },
  sidePanel: { width: sizes.sidePanel, maxWidth: '50%' },
  content: { gap: 8, paddingHorizontal: sizes.screenMargin, paddingBottom: 16 },
  readable: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  footer: { paddingTop: 8, paddingHorizontal: sizes.screenMargin },
});
