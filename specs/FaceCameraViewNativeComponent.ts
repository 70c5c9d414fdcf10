import { codegenNativeComponent, type HostComponent, type ViewProps } from 'react-native';

export interface NativeProps extends ViewProps {}

/**
 * Covers its bounds with the tracker's live or frozen picture, centred and mirrored, and is
 * transparent until the first one. It keeps its bounds out of the app switcher's snapshot.
 */
export default codegenNativeComponent<NativeProps>('FaceCameraView') as HostComponent<NativeProps>;
