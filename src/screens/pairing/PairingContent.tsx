import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  isSessionActive,
  type EndReason,
  type PairSession,
} from '../../domain/pairing/pairSession';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStoreSelector } from '../../store/hooks';
import { HeadsetPreview } from './HeadsetPreview';
import { OfferDetails } from './OfferDetails';
import { PairingInstructions, selectStreamTopic } from './PairingInstructions';
import { PairingNotice } from './PairingNotice';
import { PairingQr } from './PairingQr';

interface PairingContentProps {
  session: PairSession;
  hasWifi: boolean;
}

/** Below this width the longest address and the code share a row only in smaller type. */
const COMPACT_WIDTH = 350;
const TABLET_WIDTH = 480;
/** The picture's width as a share of the scroll area's height, which leaves room for the text. */
const PREVIEW_SCALES = { alone: 0.62, withNotice: 0.48 };

function getNoticeReason(session: PairSession, hasWifi: boolean): EndReason | null {
  if (isSessionActive(session)) {
    return null;
  }
  if (!hasWifi) {
    return 'noWifi';
  }
  return session.endReason === 'noWifi' ? null : session.endReason;
}

/** The scrolling part of Pair headset. */
export function PairingContent({ session, hasWifi }: PairingContentProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const streamTopic = useStoreSelector(selectStreamTopic);
  const noticeReason = getNoticeReason(session, hasWifi);
  const previewScale = PREVIEW_SCALES[noticeReason ? 'withNotice' : 'alone'];
  const isActive = isSessionActive(session);
  return (
    <View style={styles.area} onLayout={onLayout}>
      {size && (
        // The key returns to the top whenever the content is replaced.
        <ScrollView
          key={noticeReason ?? session.state}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {noticeReason && <PairingNotice reason={noticeReason} />}
          {session.state === 'advertising' ? (
            <>
              <PairingQr
                offer={session}
                maxSide={Math.min(size.width, size.height)}
                isTablet={size.width >= TABLET_WIDTH}
              />
              <OfferDetails offer={session} isCompact={size.width < COMPACT_WIDTH} />
              <PairingInstructions topic="scan" />
            </>
          ) : (
            <>
              <HeadsetPreview
                width={Math.min(size.width, size.height * previewScale)}
                isConnected={isActive}
              />
              <PairingInstructions topic={isActive ? streamTopic : 'introduction'} />
            </>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 4, paddingBottom: 16 },
});
