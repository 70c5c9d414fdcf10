import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { MessageState } from '../../components/MessageState';
import { DeletePlanPrompt } from '../../components/planActions/DeletePlanPrompt';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { SavedPlanReview } from './SavedPlanReview';
import { useOpenPlan } from './useOpenPlan';

export function PlanDetailScreen({ navigation, route }: ScreenProps<'PlanDetail'>): ReactElement {
  const { planId } = route.params;
  const plan = useOpenPlan(planId);
  const [isConfirming, setConfirming] = useState(false);
  // Unlike `goBack`, a second call, from a double tap, does not also leave the library.
  const returnToLibrary = (): void => navigation.popTo('Plans');

  if (typeof plan === 'object') {
    return <SavedPlanReview plan={plan} onBack={returnToLibrary} />;
  }
  return (
    <>
      <ScreenHeader title="Plan" onBack={returnToLibrary} />
      <ScrollView contentContainerStyle={styles.content}>
        {plan === 'loading' ? (
          <LoadingState label="Loading plan" />
        ) : (
          <MessageState
            icon={faTriangleExclamation}
            title="This plan cannot be read"
            message="Its saved data may be damaged. It stays on this device until you delete it."
          >
            <Button
              label="Delete plan"
              variant="danger"
              isLarge
              onPress={() => setConfirming(true)}
            />
          </MessageState>
        )}
      </ScrollView>
      {isConfirming && (
        <DeletePlanPrompt
          planId={planId}
          onClose={() => setConfirming(false)}
          onDeleted={returnToLibrary}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
