import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LiveRegion } from '../../components/LiveRegion';
import { END_MESSAGES } from '../../config/pairing';
import { colours, radii } from '../../config/theme';
import type { EndReason } from '../../domain/pairing/pairSession';

interface PairingNoticeProps {
  reason: EndReason;
}

/** Says why there is no session, and what to do next. */
export function PairingNotice({ reason }: PairingNoticeProps): ReactElement {
  const { title, text } = END_MESSAGES[reason];
  const isDeliberate = reason === 'stopped' || reason === 'viewerDisconnected';
  return (
    <LiveRegion announcement={title} style={styles.card}>
      <Icon
        icon={reason === 'noWifi' ? faWifi : faCircleInfo}
        size={22}
        colour={isDeliberate ? colours.textSecondary : colours.warning}
      />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText colour={colours.textSecondary}>{text}</AppText>
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colours.card,
  },
  text: { flex: 1 },
});
