import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { qrColours } from '../../config/pairing';
import { radii } from '../../config/theme';
import { formatQrPayload, QR_SIDE_METRES, type PairingOffer } from '../../domain/pairing/qrPayload';

interface PairingQrProps {
  offer: PairingOffer;
  /** The largest side that fits, quiet zone included. */
  maxSide: number;
  isTablet: boolean;
}

const METRES_PER_INCH = 0.0254;
/** Typical values: phones have 153–165 points an inch, tablets 132–163. */
const POINTS_PER_INCH = { phone: 160, tablet: 140 };
/** Version 5, which at error correction level M holds 63–84 bytes; an offer has 75–80. */
const MODULE_COUNT = 37;
const QUIET_ZONE_MODULES = 4;

/** Draws `offer` as near as fits to `QR_SIDE_METRES`, from which the viewer judges its distance. */
export function PairingQr({ offer, maxSide, isTablet }: PairingQrProps): ReactElement {
  const pointsPerMetre = POINTS_PER_INCH[isTablet ? 'tablet' : 'phone'] / METRES_PER_INCH;
  const idealSide = Math.min(
    (QR_SIDE_METRES * pointsPerMetre) / MODULE_COUNT,
    maxSide / (MODULE_COUNT + 2 * QUIET_ZONE_MODULES),
  );
  // Whole pixels leave no grey seams between the rows of modules.
  const moduleSide = Math.max(1, Math.floor(idealSide * PixelRatio.get())) / PixelRatio.get();
  return (
    <View
      accessible
      role="img"
      aria-label="QR code to scan with the headset"
      testID="pairing-qr"
      style={[styles.quietZone, { padding: QUIET_ZONE_MODULES * moduleSide }]}
    >
      <QRCode
        value={formatQrPayload(offer)}
        ecl="M"
        size={MODULE_COUNT * moduleSide}
        color={qrColours.module}
        backgroundColor={qrColours.quietZone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: qrColours.quietZone,
  },
});
