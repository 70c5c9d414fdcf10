import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeFace = {
  /**
   * Flat `[x, y, z, …]` in metres: 1220 (ARKit) or 468 (ARCore) vertices. Codegen rejects
   * `ArrayBuffer`, and base64 would have to be decoded by the interpreter on every frame.
   */
  vertices: number[];
  /** Column-major, face space to camera space, for the current interface orientation. */
  transform: number[];
};

/** The tracker's unmodified output, which matches the mirrored picture of `FaceCameraView`. */
export type NativeFrame = {
  /** Only the faces that are tracked in this frame. */
  faces: NativeFace[];
  /** Column-major, for the size and orientation of `FaceCameraView`. */
  projection: number[];
  /** ARKit's `ambientIntensity` or ARCore's pixel intensity; absent without a valid estimate. */
  ambientIntensity?: number;
};

export interface Spec extends TurboModule {
  /** Resolves with the name of an `ArCoreApk.Availability` constant, on iOS too. */
  checkAvailability(): Promise<string>;
  /**
   * Calls `ArCoreApk.requestInstall`. Resolves with true when ARCore is installed and with false
   * when the installer was opened. Rejects with the exception's class name as `code`.
   */
  requestInstall(isUserRequested: boolean): Promise<boolean>;
  /** The outcome arrives through `onSessionState`. Frames require a mounted `FaceCameraView`. */
  startSession(): void;
  stopSession(): void;
  /** Returns the newest frame, or null when there is none since the previous call. */
  getLatestFrame(): NativeFrame | null;
  /** Shows an in-memory copy of the current picture until `resumePicture`. Rejects without one. */
  freezePicture(): Promise<NativeFrame>;
  resumePicture(): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Emits `running`, `interrupted`, or an error code after the camera has been released. */
  readonly onSessionState: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FaceTracker');
