import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Plan, PlanSummary } from '../../domain/plan/planSchema';
import type { PlanPage } from '../../services/storage/createRepository';
import type { DatabaseFault } from '../../services/storage/prepareDatabase';
import { resetAllState } from '../resetAllState';

interface LibraryState {
  status: 'loading' | 'ready' | DatabaseFault;
  /** The pages read so far, newest plan first. */
  summaries: PlanSummary[];
  totalCount: number;
}

/** Notes as typed, kept until the database holds them. */
interface UnsavedNotes {
  text: string;
  isWriting: boolean;
  /** Why the last write failed; null until one has. */
  error: string | null;
}

export type OpenPlan = Pick<Plan, 'id' | 'name' | 'createdAt' | 'meshSnapshot'>;

interface PlansState {
  library: LibraryState;
  /** The plan that the draft was last saved as. */
  lastCreatedPlanId: string | null;
  /** The plan that Plan detail shows. */
  openPlan: OpenPlan | null;
  /** As typed. They are apart from `openPlan`, so that a keystroke does not redraw the face. */
  openPlanNotes: string;
  /** By plan ID. */
  unsavedNotes: Partial<Record<string, UnsavedNotes>>;
}

const initialState: PlansState = {
  library: { status: 'loading', summaries: [], totalCount: 0 },
  lastCreatedPlanId: null,
  openPlan: null,
  openPlanNotes: '',
  unsavedNotes: {},
};

const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    addPlanPage({ library }, { payload }: PayloadAction<PlanPage & { offset: number }>) {
      // Any other page was requested before the list changed, and would leave a gap or a duplicate.
      if (payload.offset === library.summaries.length) {
        library.status = 'ready';
        library.summaries.push(...payload.summaries);
        library.totalCount = payload.totalCount;
      }
    },
    setLibraryFault(state, { payload }: PayloadAction<DatabaseFault>) {
      state.library.status = payload;
    },
    clearLibrary(state) {
      state.library = initialState.library;
    },
    /** An open library reads its pages again, since each of them has shifted. */
    recordCreatedPlan(state, { payload: planId }: PayloadAction<string>) {
      state.lastCreatedPlanId = planId;
      state.library = initialState.library;
    },
    setOpenPlan(state, { payload: plan }: PayloadAction<Plan | null>) {
      state.openPlan = plan;
      state.openPlanNotes = plan?.notes ?? '';
    },
    setPlanName(state, { payload }: PayloadAction<{ planId: string; name: string }>) {
      const summary = state.library.summaries.find(({ id }) => id === payload.planId);
      if (summary?.isReadable) {
        summary.name = payload.name;
      }
      if (state.openPlan?.id === payload.planId) {
        state.openPlan.name = payload.name;
      }
    },
    removePlan({ library, unsavedNotes }, { payload: planId }: PayloadAction<string>) {
      const index = library.summaries.findIndex(({ id }) => id === planId);
      if (index >= 0) {
        library.summaries.splice(index, 1);
        library.totalCount--;
      }
      delete unsavedNotes[planId];
    },
    editNotes(state, { payload }: PayloadAction<{ planId: string; text: string }>) {
      const error = state.unsavedNotes[payload.planId]?.error ?? null;
      state.unsavedNotes[payload.planId] = { text: payload.text, isWriting: true, error };
      if (state.openPlan?.id === payload.planId) {
        state.openPlanNotes = payload.text;
      }
    },
    /** Ends a write of the newest text; a null `error` means that it is stored. */
    settleNotes(state, { payload }: PayloadAction<{ planId: string; error: string | null }>) {
      const unsavedNotes = state.unsavedNotes[payload.planId];
      if (unsavedNotes && payload.error) {
        unsavedNotes.isWriting = false;
        unsavedNotes.error = payload.error;
      } else {
        delete state.unsavedNotes[payload.planId];
      }
    },
  },
  extraReducers: builder => builder.addCase(resetAllState, () => initialState),
  selectors: {
    selectUnsavedNotes: (state, planId: string) => state.unsavedNotes[planId],
    selectNotesError: (state, planId: string) => state.unsavedNotes[planId]?.error ?? null,
  },
});

export const plansReducer = plansSlice.reducer;
export const {
  addPlanPage,
  setLibraryFault,
  clearLibrary,
  recordCreatedPlan,
  setOpenPlan,
  setPlanName,
  removePlan,
  editNotes,
  settleNotes,
} = plansSlice.actions;
export const { selectUnsavedNotes, selectNotesError } = plansSlice.selectors;
