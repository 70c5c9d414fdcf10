import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconDefinition } from '../../components/Icon';
import { colours, radii } from '../../config/theme';

interface LessonSectionProps {
  title: string;
  icon: IconDefinition;
  iconColour: string;
  children: ReactNode;
}

export function LessonSection({
  title,
  icon,
  iconColour,
  children,
}: LessonSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Icon icon={icon} colour={iconColour} />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, padding: 16, borderRadius: radii.card, backgroundColor: colours.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
