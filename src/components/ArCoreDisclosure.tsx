import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { colours } from '../config/theme';
import { AppText } from './AppText';

const ARCORE_URL = 'https://play.google.com/store/apps/details?id=com.google.ar.core';
const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';

/** The notice that Google requires of an app that uses ARCore. Renders only on Android. */
export function ArCoreDisclosure(): ReactElement | null {
  if (Platform.OS !== 'android') {
    return null;
  }
  return (
    <AppText colour={colours.textSecondary}>
      This application runs on{' '}
      <Text role="link" style={styles.link} onPress={() => Linking.openURL(ARCORE_URL)}>
        Google Play Services for AR
      </Text>{' '}
      (ARCore), which is provided by Google and governed by the{' '}
      <Text role="link" style={styles.link} onPress={() => Linking.openURL(GOOGLE_PRIVACY_URL)}>
        Google Privacy Policy
      </Text>
      . ARCore sends device and usage diagnostics to Google.
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { color: colours.text, textDecorationLine: 'underline' },
});
