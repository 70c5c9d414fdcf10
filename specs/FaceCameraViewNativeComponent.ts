import { codegenNativeComponent, type HostComponent, type ViewProps } from 'react-native';

export interface NativeProps extends ViewProps {}

/** Covers its bounds with the tracker's live or frozen picture, centred and mirrored. */
export default codegenNativeComponent<NativeProps>('FaceCameraView') as HostComponent<NativeProps>;
