import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPaintbrush } from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colours, legendTextColours } from '../../config/theme';
import {
  getProductName,
  getShadeAdvice,
  getSkinToneName,
  NOTICES,
} from '../../domain/guidance/phrases';
import type { Lesson } from '../../domain/lessons/lessons';
import { useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { LessonSection } from './LessonSection';

interface LessonArticleProps {
  lesson: Lesson;
}

function renderDefinition(term: string, description: string): ReactElement {
  return (
    <View key={term} accessible>
      <AppText variant="label">{term}</AppText>
      <AppText colour={colours.textSecondary}>{description}</AppText>
    </View>
  );
}

function renderListItem(text: string, marker: ReactElement): ReactElement {
  return (
    <View key={text} accessible style={styles.listItem}>
      <View style={styles.marker}>{marker}</View>
      <AppText style={styles.listText}>{text}</AppText>
    </View>
  );
}

/** The text of a lesson: why, where, how, shade, mistakes and self-check. */
export function LessonArticle({ lesson }: LessonArticleProps): ReactElement {
  const { headline, why, where, steps, productCategories, mistakes, check } = lesson;
  const skinTone = useStoreSelector(state => selectSettings(state).skinTone);
  const accentColour = legendTextColours[lesson.colour];
  return (
    <View style={styles.article}>
      <View style={styles.introduction}>
        <AppText variant="label" colour={accentColour}>
          Why it works
        </AppText>
        <AppText role="heading" variant="heading">
          {headline}
        </AppText>
        <AppText colour={colours.textSecondary}>{why}</AppText>
      </View>
      {where && (
        <LessonSection title="Where" icon={faLocationDot} iconColour={accentColour}>
          {where.map(({ area, advice }) => renderDefinition(area, advice))}
        </LessonSection>
      )}
      <LessonSection title="How" icon={faPaintbrush} iconColour={accentColour}>
        {steps.map((step, index) =>
          renderListItem(
            step,
            <AppText variant="label" colour={accentColour}>
              {index + 1}
            </AppText>,
          ),
        )}
      </LessonSection>
      {productCategories.length > 0 && (
        <LessonSection
          title={`Shade for ${getSkinToneName(skinTone).toLowerCase()} skin`}
          icon={faPalette}
          iconColour={accentColour}
        >
          {productCategories.map(category =>
            renderDefinition(getProductName(category), getShadeAdvice(category, skinTone)),
          )}
          <AppText variant="caption" colour={colours.textSecondary}>
            {NOTICES.mapColoursDetail}
          </AppText>
        </LessonSection>
      )}
      {mistakes && (
        <LessonSection title="Common mistakes" icon={faHand} iconColour={accentColour}>
          {mistakes.map(mistake =>
            renderListItem(
              mistake,
              <Icon icon={faXmark} size={14} colour={colours.textSecondary} />,
            ),
          )}
        </LessonSection>
      )}
      <LessonSection title="Self-check" icon={faCircleCheck} iconColour={accentColour}>
        <AppText>{check}</AppText>
      </LessonSection>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: 12 },
  introduction: { gap: 4, paddingVertical: 8 },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  marker: { minWidth: 18, minHeight: 20, alignItems: 'center', justifyContent: 'center' },
  listText: { flex: 1 },
});
