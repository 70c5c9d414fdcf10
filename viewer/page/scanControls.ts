import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { createObservable, type Observable } from '../../src/domain/observable';
import { scanPairingOffer } from '../scan/qrScanner';
import type { ViewerModel } from '../viewerModel';
import { createIcon, getElement, setText } from './dom';

/** Keyed by the name of the `DOMException` from `getUserMedia`. */
const CAMERA_MESSAGES: Partial<Record<string, string>> = {
  NotAllowedError:
    'Camera access is blocked. Allow it in this site’s settings, or type the address and code.',
  NotFoundError: 'No camera is available in this browser. Type the address and code.',
  NotReadableError:
    'The camera is not responding. Close other apps that use it, or type the address and code.',
};

function describeScanError(error: unknown): string {
  const name = navigator.mediaDevices ? (error as Error).name : 'NotFoundError';
  return CAMERA_MESSAGES[name] ?? 'The scanner could not start. Type the address and code.';
}

/** Connects with a scanned QR code. Returns whether a scan is running. */
export function bindScanControls(model: ViewerModel): Observable<boolean> {
  const isScanning = createObservable(false);
  const button = getElement('scan');
  let controller: AbortController | undefined;

  function stopScan(): void {
    controller?.abort();
    isScanning.setValue(false);
    setText('scan-error', '');
  }

  async function startScan(): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;
    isScanning.setValue(true);
    setText('scan-error', '');
    try {
      const result = await scanPairingOffer({
        video: getElement('camera'),
        signal,
        onInvalidCode: message => setText('scan-error', message),
      });
      if (result) {
        model.connect(result.offer, result.anchorPose);
      }
    } catch (error) {
      if (!signal.aborted) {
        stopScan();
        setText('scan-error', describeScanError(error));
      }
    }
  }

  button.prepend(createIcon(faQrcode));
  button.addEventListener('click', () => (isScanning.getValue() ? stopScan() : startScan()));
  isScanning.subscribe(isActive => {
    getElement('scanner').hidden = !isActive;
    button.classList.toggle('primary', !isActive);
    setText('scan-label', isActive ? 'Stop scanning' : 'Scan QR code');
  });
  model.subscribe(({ status }) => status === 'connecting' && stopScan());
  document.addEventListener('visibilitychange', () => document.hidden && stopScan());
  return isScanning;
}
