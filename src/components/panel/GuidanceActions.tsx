import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { StackNavigation } from '../../navigation/routes';
import { useStoreDispatch } from '../../store/hooks';
import { showStep } from '../../store/reviewThunks';
import type { ReviewScope } from '../../store/slices/reviewSlice';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { GuidanceExplanation } from './GuidanceExplanation';

interface GuidanceActionsProps {
  scope: ReviewScope;
  item: Guidance;
}

/** What the selected row of the panel offers. */
export function GuidanceActions({ scope, item }: GuidanceActionsProps): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation<StackNavigation>();
  const [isExplained, setExplained] = useState(false);
  return (
    <View style={styles.container}>
      <View style={styles.actions}>
        <Button
          label="How to"
          onPress={() => dispatch(showStep(scope, item))}
          style={styles.action}
        />
        <Chip
          label="Why here?"
          isSelected={isExplained}
          onPress={() => setExplained(!isExplained)}
          style={styles.action}
        />
        <Button
          label="Lesson"
          onPress={() => navigation.navigate('Lesson', { effect: item.effect })}
          style={styles.action}
        />
      </View>
      {isExplained && <GuidanceExplanation scope={scope} item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12, paddingHorizontal: 12, paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
