import type { Plan } from '../../domain/plan/planSchema';
import { formatFileName, formatPlanText } from '../../domain/plan/planText';
import type { FileSharer } from '../storage/storageServices';

/** Offers `plan` as a TXT file. */
export function sharePlan(fileSharer: FileSharer, plan: Plan): Promise<void> {
  return fileSharer.shareTextFile(formatFileName(plan.name), formatPlanText(plan));
}
