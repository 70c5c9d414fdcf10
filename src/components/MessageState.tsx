import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { LiveRegion } from './LiveRegion';

interface MessageStateProps {
  icon: IconDefinition;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or failure state, centred in the space that its parent gives it. */
export function MessageState({ icon, title, message, children }: MessageStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconDisc}>
        <Icon icon={icon} size={32} colour={colours.accent} />
      </View>
      <LiveRegion announcement={title} style={styles.group}>
        <AppText role="heading" variant="heading" style={styles.centred}>
          {title}
        </AppText>
        {message && (
          <AppText colour={colours.textSecondary} style={styles.centred}>
            {message}
          </AppText>
        )}
      </LiveRegion>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    width: '100%',
    maxWidth: sizes.dialog,
    padding: 24,
  },
  iconDisc: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radii.round,
    backgroundColor: colours.control,
  },
  group: { gap: 8 },
  centred: { textAlign: 'center' },
});
