import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { colours } from '../config/theme';
import { AppText } from './AppText';

const ARCORE_URL = 'https://play.google.com/store/apps/details?id=com.google.ar.core';

function renderLink(label: string, url: string): ReactElement {
  return (
    <Text role="link" style={styles.link} onPress={() => Linking.openURL(url)}>
      {label}
    </Text>
  );
}

/** The notice that Google requires of an app that uses ARCore. Renders only on Android. */
export function ArCoreDisclosure(): ReactElement | null {
  if (Platform.OS !== 'android') {
    return null;
  }
  return (
    <AppText colour={colours.textSecondary}>
      This application runs on {renderLink('Google Play Services for AR', ARCORE_URL)} (ARCore),
      which is provided by Google and governed by the{' '}
      {renderLink('Google Privacy Policy', 'https://policies.google.com/privacy')}. Its use is
      subject to the {renderLink('Google Terms of Service', 'https://policies.google.com/terms')}.
      ARCore sends Google device and usage diagnostics, with an account or device identifier.
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { color: colours.text, textDecorationLine: 'underline' },
});
