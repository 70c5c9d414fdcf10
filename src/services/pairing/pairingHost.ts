import { createObservable, type Observable } from '../../domain/observable';
import { startHostSession, type HostSession } from '../../domain/pairing/hostSession';
import { isLocalHost } from '../../domain/pairing/pairingAddress';
import {
  createActiveSession,
  type ActivePairSession,
  type EndReason,
} from '../../domain/pairing/pairSession';
import type { StreamContent } from '../../domain/pairing/viewerStream';
import type { ReviewContent } from '../../domain/plan/reviewContent';
import type { Services } from '../services';
import { watchStreamContent } from './watchStreamContent';

type HostServices = Pick<Services, 'tcpServer' | 'networkMonitor' | 'faceTracker' | 'wakeLock'>;

interface PairingHostOptions {
  reviewContent: Observable<ReviewContent | null>;
  onSession(session: ActivePairSession): void;
  /** Called once, after the listener, the wake lock and all subscriptions are released. */
  onEnd(reason: EndReason): void;
}

export interface PairingHost {
  stop(reason: EndReason): void;
}

/** Runs one pairing session on the current Wi-Fi address, for as long as that address lasts. */
export function startPairingHost(
  { tcpServer, networkMonitor, faceTracker, wakeLock }: HostServices,
  { reviewContent, onSession, onEnd }: PairingHostOptions,
): PairingHost {
  const content = createObservable<StreamContent>(null);
  let boundHost: string | undefined;
  let hostSession: HostSession | undefined;
  let isStopped = false;
  const cleanups = [
    wakeLock.acquireLock(),
    watchStreamContent(reviewContent, faceTracker, content.setValue),
    networkMonitor.onWifiAddress(handleWifiAddress),
  ];

  function stopHost(reason: EndReason): void {
    if (!isStopped) {
      isStopped = true;
      hostSession?.end(reason);
      cleanups.forEach(runCleanup => runCleanup());
      onEnd(reason);
    }
  }

  function handleWifiAddress(address: string | null): void {
    if (boundHost) {
      if (address !== boundHost) {
        stopHost('networkChanged');
      }
    } else if (address !== null && isLocalHost(address)) {
      openListener(address);
    } else {
      stopHost('noWifi');
    }
  }

  function openListener(host: string): void {
    boundHost = host;
    const listener = tcpServer.listen(host, {
      onListening(port) {
        const session = createActiveSession({ host, port });
        hostSession = startHostSession({
          code: session.code,
          content,
          onState: state => onSession({ ...session, state }),
          onEnd: stopHost,
        });
        onSession(session);
        return hostSession.acceptSocket;
      },
      onError: () => stopHost('listenFailed'),
    });
    cleanups.push(listener.close);
  }

  return { stop: stopHost };
}
