import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { createPairingMiddleware } from './pairingMiddleware';
import { draftReducer } from './slices/draftSlice';
import { liveReducer } from './slices/liveSlice';
import { paintReducer } from './slices/paintSlice';
import { pairingReducer } from './slices/pairingSlice';
import { plansReducer } from './slices/plansSlice';
import { reviewReducer } from './slices/reviewSlice';
import { settingsReducer } from './slices/settingsSlice';
import { shellReducer } from './slices/shellSlice';
import { createThunkExtra, type ThunkExtra } from './thunkExtra';

const reducer = combineReducers({
  draft: draftReducer,
  live: liveReducer,
  paint: paintReducer,
  pairing: pairingReducer,
  plans: plansReducer,
  review: reviewReducer,
  settings: settingsReducer,
  shell: shellReducer,
});

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<StoreState, ThunkExtra, UnknownAction>;
export type StoreThunk<Result = void> = ThunkAction<Result, StoreState, ThunkExtra, UnknownAction>;
type ChiaroStore = Store<StoreState> & { dispatch: StoreDispatch };

export function createStore(services: Services): ChiaroStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: createThunkExtra(services) } }).concat(
        createPairingMiddleware(services),
      ),
  });
}
