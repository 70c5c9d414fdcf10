import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { StackNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SheetFooter } from '../sheet/SheetFooter';

interface StepControlsProps {
  steps: Guidance[][];
  stepIndex: number;
  onShowStep: (item: Guidance) => void;
  onShowList: () => void;
}

export function StepControls({
  steps,
  stepIndex,
  onShowStep,
  onShowList,
}: StepControlsProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const [{ effect }] = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  return (
    <SheetFooter>
      <IconButton icon={faListUl} label="All steps" isLarge onPress={onShowList} />
      <IconButton
        icon={faBookOpen}
        label="Lesson"
        isLarge
        onPress={() => navigation.navigate('Lesson', { effect })}
      />
      <Button
        label="Back"
        isLarge
        disabled={stepIndex === 0}
        onPress={() => onShowStep(steps[stepIndex - 1][0])}
        style={styles.back}
      />
      <Button
        label={isLastStep ? 'Finish' : 'Next'}
        variant="primary"
        onPress={isLastStep ? onShowList : () => onShowStep(steps[stepIndex + 1][0])}
        style={styles.next}
      />
    </SheetFooter>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1 },
  next: { flexGrow: 3, minWidth: 84 },
});
