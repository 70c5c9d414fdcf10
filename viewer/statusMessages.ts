import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ViewerState } from '../src/domain/pairing/viewerSession';
import type { ViewerSnapshot } from './viewerModel';

export interface StatusMessage {
  icon: IconDefinition;
  title: string;
  message: string;
  actionLabel: string;
  /** True when the session is over, so that the action returns to pairing. */
  isFinal: boolean;
}

const STATUS_MESSAGES: Record<ViewerState, StatusMessage> = {
  connecting: {
    icon: faLink,
    title: 'Connecting…',
    message: 'If the browser asks to reach devices on your network, allow it.',
    actionLabel: 'Cancel',
    isFinal: false,
  },
  connected: {
    icon: faMobileScreen,
    title: 'Waiting for a face',
    message: 'You are connected. On the phone, open a saved plan or go to Live View.',
    actionLabel: 'Disconnect',
    isFinal: false,
  },
  streaming: {
    icon: faWandMagicSparkles,
    title: 'No plan yet',
    message: 'On the phone, tap AutoCorrect or open a saved plan. Its steps appear here.',
    actionLabel: 'Disconnect',
    isFinal: false,
  },
  refused: {
    icon: faLock,
    title: 'Pairing refused',
    message:
      'The code is wrong or already used, or another viewer is connected. Check the code on the phone, or start pairing again there.',
    actionLabel: 'Try again',
    isFinal: true,
  },
  unreachable: {
    icon: faWifi,
    title: 'Could not reach the phone',
    message:
      'Connect both devices to the same Wi-Fi, and check that the phone still shows its code and this address.',
    actionLabel: 'Try again',
    isFinal: true,
  },
  lost: {
    icon: faLinkSlash,
    title: 'Connection lost',
    message:
      'The phone stopped answering. Check the Wi-Fi on both devices, then start pairing again on the phone.',
    actionLabel: 'Pair again',
    isFinal: true,
  },
  ended: {
    icon: faCheck,
    title: 'Session ended',
    message: 'Nothing was saved on this device. To carry on, start pairing again on the phone.',
    actionLabel: 'Pair again',
    isFinal: true,
  },
};

export const PLAN_TITLE = 'Your colour plan';

/** Returns the message that takes the place of the plan; null while idle or when there is a plan. */
export function getStatusMessage({ status, content }: ViewerSnapshot): StatusMessage | null {
  return status === 'idle' || content?.guidance.length ? null : STATUS_MESSAGES[status];
}
