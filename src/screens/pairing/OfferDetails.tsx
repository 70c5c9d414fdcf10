import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colours, COMPACT_FONT_SCALE, radii } from '../../config/theme';
import { formatAddress } from '../../domain/pairing/pairingAddress';
import type { PairingOffer } from '../../domain/pairing/qrPayload';

interface OfferDetailsProps {
  offer: PairingOffer;
  isCompact: boolean;
}

/** The address and code as text, for a headset without a camera. */
export function OfferDetails({ offer, isCompact }: OfferDetailsProps): ReactElement {
  const fields = [
    { label: 'Address', testID: 'pairing-address', value: formatAddress(offer) },
    { label: 'Code', testID: 'pairing-code', value: offer.code },
  ];
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      {fields.map(({ label, testID, value }) => (
        <View key={label} accessible style={styles.field}>
          <AppText variant="captionStrong" colour={colours.textSecondary}>
            {label}
          </AppText>
          <AppText
            selectable
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            testID={testID}
            variant={isCompact ? 'subheading' : 'heading'}
            style={styles.value}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colours.card,
  },
  compactCard: { padding: 12 },
  field: { maxWidth: '100%' },
  value: { fontVariant: ['tabular-nums'] },
});
