import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colours, radii } from '../../config/theme';
import type { StoreState } from '../../store/createStore';

interface PairingInstructionsProps {
  topic: keyof typeof INSTRUCTIONS;
}

const INSTRUCTIONS = {
  introduction: {
    title: 'See your plan in 3D',
    text: 'A headset shows the same mesh, patches, arrows and panel, floating in front of you.',
  },
  scan: {
    title: 'Scan this with the headset',
    text: 'Or type the address and code into the Chiaro viewer. The code works once.',
  },
  savedPlan: {
    title: 'Sharing your saved plan',
    text: 'Go back and tap a step, and the headset follows. Streaming goes on until you stop it or leave Chiaro.',
  },
  frozenFace: {
    title: 'Sharing your frozen face',
    text: 'Go back to work on it, and the headset follows. Streaming goes on until you stop it or leave Chiaro.',
  },
  liveFace: {
    title: 'Go back to the face',
    text: 'The camera is off on this screen, so the headset has nothing to show. Freeze your face or open a saved plan before you put the headset on.',
  },
};

const STEPS = [
  'Put both devices on one Wi-Fi',
  'Open the viewer on the headset',
  'Scan the QR code shown here',
];

/** Returns the topic that describes what a connected headset receives. */
export function selectStreamTopic(state: StoreState): 'savedPlan' | 'frozenFace' | 'liveFace' {
  if (state.review.savedPlan) {
    return 'savedPlan';
  }
  return state.live.frozenFace ? 'frozenFace' : 'liveFace';
}

export function PairingInstructions({ topic }: PairingInstructionsProps): ReactElement {
  const { title, text } = INSTRUCTIONS[topic];
  return (
    <View style={styles.instructions}>
      <View style={styles.summary}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText colour={colours.textSecondary}>{text}</AppText>
      </View>
      {topic === 'introduction' &&
        STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText variant="label" colour={colours.accent}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: 12, paddingHorizontal: 4 },
  summary: { gap: 4, paddingBottom: 4 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    borderRadius: radii.round,
    backgroundColor: colours.card,
  },
  stepText: { flex: 1 },
});
