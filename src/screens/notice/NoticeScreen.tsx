import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ArCoreDisclosure } from '../../components/ArCoreDisclosure';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScrollFade } from '../../components/ScrollFade';
import { colours, radii, sizes } from '../../config/theme';
import { NoticeHero } from './NoticeHero';

interface NoticeScreenProps {
  onContinue: () => void;
}

const STATEMENTS = [
  {
    icon: faBookOpen,
    title: 'A learning tool',
    text: 'Not a medical device, treatment planner, beauty score, identity system or surgical guide.',
  },
  {
    icon: faCamera,
    title: 'Your camera draws a mesh',
    text: 'It follows the shape of your face. Pictures are never stored.',
  },
  {
    icon: faLock,
    title: 'Plans stay on this device',
    text: 'A saved plan holds face shape only, and leaves only when you share it.',
  },
];

export function NoticeScreen({ onContinue }: NoticeScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: Math.max(bottom, 20) }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <NoticeHero />
        <View style={[styles.column, styles.statements]}>
          <View>
            <AppText role="heading" variant="display">
              Chiaro
            </AppText>
            <AppText variant="lead" colour={colours.textSecondary}>
              Learn light and shade on your own face.
            </AppText>
          </View>
          {STATEMENTS.map(({ icon, title, text }) => (
            <View key={title} accessible style={styles.statement}>
              <View style={styles.iconDisc}>
                <Icon icon={icon} size={20} colour={colours.accent} />
              </View>
              <View style={styles.statementText}>
                <AppText variant="subheading">{title}</AppText>
                <AppText colour={colours.textSecondary}>{text}</AppText>
              </View>
            </View>
          ))}
          <ArCoreDisclosure />
        </View>
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        <ScrollFade colour={colours.screen} />
        <Button label="Continue" variant="primary" onPress={onContinue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: 20,
  },
  footer: { paddingTop: 4 },
  statements: { gap: 16, paddingBottom: 24 },
  statement: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  iconDisc: { padding: 12, borderRadius: radii.round, backgroundColor: colours.control },
  statementText: { flex: 1 },
});
