import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { ArCoreDisclosure } from '../components/ArCoreDisclosure';
import { ReadableScrollView } from '../components/ReadableScrollView';
import { RowGroup } from '../components/RowGroup';
import { ScreenHeader } from '../components/ScreenHeader';
import { colours } from '../config/theme';
import type { ScreenProps } from '../navigation/routes';

const PRIVACY_STATEMENTS = {
  'Chiaro collects nothing': 'It has no account, advertising, analytics or online service.',
  Camera:
    'Pictures are turned into a face mesh on this device. They are never stored or sent, and the mesh is never used to identify you.',
  'Saved plans':
    'A plan holds the shape of your face as 1,220 points, its suggestions, its name and your notes. Plans stay on this device and are left out of its backups.',
  Export:
    'A TXT file holds a plan’s name, date, suggestions and notes, but no face shape. It goes only where you send it.',
  Headset:
    'After you start pairing, your face mesh and plan go to the one headset that sends your code. They cross your Wi-Fi without encryption of their own, so pair on a network you trust.',
  Deleting:
    'A deleted plan is erased for good. “Delete all data” in Settings erases every plan and setting. Files that you have shared stay where you sent them.',
};

const CREDITS = {
  'Face mesh':
    'The reference face and the mesh tables are computed from Lee-et-al-Face-Geometry, © 2025 issalab, MIT licence. The 468-point mapping uses MediaPipe’s canonical face, Apache License 2.0.',
  'Regions and ratios':
    'Regions and landmarks were labelled by an AI model. The ratios are drawing conventions, not findings about faces.',
  'Teaching text':
    'It describes general makeup practice. It was compiled by an AI model and has not been reviewed by an educator.',
  'Type and icons':
    'Inter, © The Inter Project Authors, SIL Open Font License 1.1. Font Awesome Free icons, © Fonticons, Inc., CC BY 4.0.',
};

function renderStatements(statements: Record<string, string>): ReactElement[] {
  return Object.entries(statements).map(([title, text]) => (
    <View key={title} accessible style={styles.statement}>
      <AppText variant="subheading">{title}</AppText>
      <AppText colour={colours.textSecondary}>{text}</AppText>
    </View>
  ));
}

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ScreenHeader title="Privacy and credits" onBack={navigation.goBack} />
      <ReadableScrollView bottomInset={bottom}>
        <RowGroup title="Privacy">{renderStatements(PRIVACY_STATEMENTS)}</RowGroup>
        <ArCoreDisclosure />
        <RowGroup title="Credits">{renderStatements(CREDITS)}</RowGroup>
      </ReadableScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { gap: 4, paddingVertical: 12 },
});
