import {
  addListener,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Action,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import { serverApi } from './api/serverApi';
import type { AppContext } from './context';
import { deviceSlice } from './device/deviceSlice';
import type { Gateways } from './gateways';
import { processInbox } from './inbox/processInbox';
import { localApi } from './localApi';
import { preferencesSlice } from './preferences/preferencesSlice';
import { refreshStaleThumbnails } from './recordings/thumbnails';
import { sessionSlice } from './session/sessionSlice';
import { downloadPendingRecordings } from './sync/downloads';
import { runSync } from './sync/runSync';
import { syncSlice } from './sync/syncSlice';
import { teamsSlice } from './teams/teamsSlice';
import { createMutex } from './workers/mutex';
import { createWorker } from './workers/worker';

const rootReducer = combineSlices(
  deviceSlice,
  preferencesSlice,
  sessionSlice,
  syncSlice,
  teamsSlice,
  localApi,
  serverApi,
);

export type RootState = ReturnType<typeof rootReducer>;
type AppThunkDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  AppThunkDispatch;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppContext, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** `dispatch(addAppListener({actionCreator, effect}))` returns the unsubscribe function. */
export const addAppListener = addListener.withTypes<RootState, AppThunkDispatch, AppContext>();

export function createAppStore(gateways: Gateways): AppStore {
  const context: AppContext = {
    gateways,
    workers: {
      inbox: createWorker(run => processInbox(context, run)),
      sync: createWorker(run => runSync(context, run)),
      downloads: createWorker(run => downloadPendingRecordings(context, run)),
      thumbnails: createWorker(run => refreshStaleThumbnails(context, run)),
    },
    preferencesMutex: createMutex(),
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  };
  const store = configureStore({
    reducer: rootReducer,
    // The state holds the session token.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse each cached recording on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: context }).middleware)
        .concat(localApi.middleware, serverApi.middleware),
  });
  return store;
}

export function getAppContext(store: AppStore): AppContext {
  return store.dispatch((_dispatch, _getState, context) => context);
}
