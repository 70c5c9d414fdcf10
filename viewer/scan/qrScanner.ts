import { mat4 } from 'gl-matrix';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { Matrix4 } from '../../src/domain/mesh/meshFrame';
import { parseQrPayload, type PairingOffer } from '../../src/domain/pairing/qrPayload';
import { estimateQrPose } from './qrPose';

interface ScanResult {
  offer: PairingOffer;
  /** The anchor in camera space at the moment of the scan; null when no pose fits the corners. */
  anchorPose: Matrix4 | null;
}

interface ScanOptions {
  video: HTMLVideoElement;
  signal: AbortSignal;
  /** Receives the reason for each QR code that is read but is not a valid offer. */
  onInvalidCode(message: string): void;
}

const SCAN_INTERVAL_MS = 150;
const CAMERA_CONSTRAINTS = { video: { facingMode: 'environment', width: { ideal: 1920 } } };

// The default `locateFile` points to a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

async function readOffer(
  image: ImageData,
  onInvalidCode: ScanOptions['onInvalidCode'],
): Promise<ScanResult | null> {
  for (const { text, position } of await readBarcodes(image, { formats: ['QRCode'] })) {
    const result = parseQrPayload(text);
    if (result.isValid) {
      const { topLeft, topRight, bottomRight, bottomLeft } = position;
      const pose = estimateQrPose([topLeft, topRight, bottomRight, bottomLeft], image);
      if (pose) {
        mat4.multiply(pose, pose, result.value.anchor);
      }
      return { offer: result.value, anchorPose: pose };
    }
    onInvalidCode(result.message);
  }
  return null;
}

/**
 * Shows the camera in `video` until it sees a pairing offer. Resolves with null once `signal`
 * aborts. The camera is released before the promise settles.
 */
export async function scanPairingOffer(options: ScanOptions): Promise<ScanResult | null> {
  const { video, signal, onInvalidCode } = options;
  const stream = await navigator.mediaDevices.getUserMedia(CAMERA_CONSTRAINTS);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  let result: ScanResult | null = null;
  try {
    if (!signal.aborted) {
      video.srcObject = stream;
    }
    while (!signal.aborted && !result) {
      await new Promise(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
      if (!stream.active) {
        throw new DOMException('stream.active became false during the scan', 'NotReadableError');
      }
      if (video.readyState >= video.HAVE_CURRENT_DATA) {
        canvas.width = video.videoWidth;
        canvas.height = video.videoHeight;
        context.drawImage(video, 0, 0);
        const image = context.getImageData(0, 0, canvas.width, canvas.height);
        result = await readOffer(image, onInvalidCode);
      }
    }
    return signal.aborted ? null : result;
  } finally {
    stream.getTracks().forEach(track => track.stop());
    if (video.srcObject === stream) {
      video.srcObject = null;
    }
  }
}
