import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FaceChartLayer } from '../../components/face/FaceChartLayer';
import { LessonMapLayer } from '../../components/face/LessonMapLayer';
import { DISPLAY_MODE_OPTIONS } from '../../components/review/DisplayModeSwitch';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FaceStage } from '../../components/stage/FaceStage';
import { radii } from '../../config/theme';
import { isProductEffect } from '../../domain/geometry/effect/effectShapes';
import { createFrontalFrame } from '../../domain/geometry/frontalFrame';
import type { Lesson } from '../../domain/lessons/lessons';
import { REFERENCE_VERTICES } from '../../domain/mesh/referenceFace';
import { createObservable } from '../../domain/observable';
import { useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { AppliedLayer } from './AppliedLayer';
import { DividerSlider } from './DividerSlider';

interface LessonStageProps {
  lesson: Lesson;
  style: StyleProp<ViewStyle>;
}

/** The framing is wide enough that the stage's height alone sets the size of the face. */
const LESSON_FRAMES = createObservable(
  createFrontalFrame(REFERENCE_VERTICES, { width: 8, height: 1.54, offsetY: 0.03 }),
);

/** Brings the zoom buttons level with the Map / Effect switch. */
const TOP_INSET = 4;

/** A lesson's zoomable face chart, as a map or as bare skin beside the applied product. */
export function LessonStage({ lesson, style }: LessonStageProps): ReactElement {
  const { effect, title, caption, appliedGuidance } = lesson;
  const skinTone = useStoreSelector(state => selectSettings(state).skinTone);
  const [displayMode, setDisplayMode] = useState(isProductEffect(effect) ? 'effect' : 'map');
  const [dividerRatio] = useState(() => createObservable(0.5));
  const isEffect = displayMode === 'effect';
  return (
    <View style={[styles.stage, style]}>
      <FaceStage
        label={`Face chart for ${title}. ${caption}`}
        frames={LESSON_FRAMES}
        topInset={TOP_INSET}
      >
        {mesh => (
          <>
            <FaceChartLayer mesh={mesh} skinTone={skinTone} headwear="hair" />
            {isEffect ? (
              <AppliedLayer
                mesh={mesh}
                guidance={appliedGuidance}
                skinTone={skinTone}
                dividerRatio={dividerRatio}
              />
            ) : (
              <LessonMapLayer mesh={mesh} lesson={lesson} />
            )}
          </>
        )}
      </FaceStage>
      {appliedGuidance.length > 0 && (
        <View style={styles.modeSwitch}>
          <SegmentedControl
            label="View"
            background="floating"
            options={DISPLAY_MODE_OPTIONS}
            value={displayMode}
            onChange={setDisplayMode}
          />
        </View>
      )}
      {isEffect && <DividerSlider dividerRatio={dividerRatio} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: radii.sheet, overflow: 'hidden' },
  modeSwitch: { position: 'absolute', top: 12, left: 12 },
});
