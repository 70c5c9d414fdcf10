import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '../../components/FactRow';
import { formatPlanDate } from '../../domain/plan/planFields';
import { useStoreSelector } from '../../store/hooks';
import type { OpenPlan } from '../../store/slices/plansSlice';

interface PlanFactsProps {
  plan: OpenPlan;
}

/** The whole name, which the panel's header may shorten, with the date and the notes. */
export function PlanFacts({ plan }: PlanFactsProps): ReactElement {
  const notes = useStoreSelector(state => state.plans.openPlanNotes.trim());
  return (
    <View style={styles.facts}>
      <FactRow label="Name" value={plan.name} />
      <FactRow label="Date" value={formatPlanDate(plan.createdAt)} />
      {notes !== '' && <FactRow label="Notes" value={notes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 8, paddingHorizontal: 4, paddingVertical: 8 },
});
