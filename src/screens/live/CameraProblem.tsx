import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faVideoSlash } from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import type { IconDefinition } from '../../components/Icon';
import { MessageState } from '../../components/MessageState';
import { StageToolbar } from '../../components/stage/StageToolbar';
import { StreamingIndicator } from '../../components/StreamingIndicator';
import { colours } from '../../config/theme';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { StackNavigation } from '../../navigation/routes';
import type { TrackerFault } from '../../services/tracking/faceTracker';

type ProblemKind = TrackerFault | 'denied';

interface CameraProblemProps {
  kind: ProblemKind;
  /** Opens the system settings for `denied`; otherwise restarts the tracker. */
  onResolve: () => void;
}

const PROBLEMS: Record<
  ProblemKind,
  { icon: IconDefinition; title: string; message: string; actionLabel?: string }
> = {
  denied: {
    icon: faCamera,
    title: 'Camera needed',
    message:
      'Allow the camera in system settings to see the mesh on your face. Pictures are never stored.',
    actionLabel: 'Open settings',
  },
  unsupported: {
    icon: faMobileScreen,
    title: 'Live mesh not supported on this device',
    message: 'The lessons and your saved plans work without it.',
  },
  installRequired: {
    icon: faDownload,
    title: 'Face tracking needs an update',
    message:
      'Install or update Google Play Services for AR to see the mesh on your face. This needs Google Play and an internet connection.',
    actionLabel: 'Install',
  },
  cameraUnavailable: {
    icon: faVideoSlash,
    title: 'Camera not available',
    message: 'Another app may be using it. Close that app, then try again.',
    actionLabel: 'Try again',
  },
};

export function isCameraProblem(status: string): status is ProblemKind {
  return status in PROBLEMS;
}

/** Covers Live View when there can be no mesh, and offers what still works. */
export function CameraProblem({ kind, onResolve }: CameraProblemProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useTabBarInset() };
  const { actionLabel, ...content } = PROBLEMS[kind];
  return (
    <ScrollView style={styles.cover} contentContainerStyle={[styles.content, padding]}>
      <MessageState {...content}>
        {actionLabel && <Button label={actionLabel} variant="primary" onPress={onResolve} />}
        <View style={styles.alternatives}>
          <Button
            label="Teaching gallery"
            variant={actionLabel ? 'secondary' : 'primary'}
            isLarge
            onPress={() => navigation.navigate('Learn')}
            style={styles.content}
          />
          <Button
            label="Library"
            isLarge
            onPress={() => navigation.navigate('Plans')}
            style={styles.content}
          />
        </View>
      </MessageState>
      <StageToolbar>
        <StreamingIndicator />
      </StageToolbar>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colours.floating },
  content: { flexGrow: 1 },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
