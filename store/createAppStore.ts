import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { COLLECTIONS } from '@/domain/records/collections';
import type { AppServices } from '@/services/appServices';
import { RecordRepository } from '@/store/persistence/RecordRepository';
import {
  damageDetected,
  saveStatusChanged,
  storageStatusReducer,
} from '@/store/persistence/storageStatusSlice';
import { recordsReducer } from '@/store/records/recordsReducer';

const rootReducer = combineReducers({
  records: recordsReducer,
  storageStatus: storageStatusReducer,
});

type ThunkServices = AppServices & { recordRepository: RecordRepository };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const GUEST_OWNER_ID = 'guest';

/** A store holds the data of one owner. To switch owner, flush its writes and create another. */
export function createAppStore(services: AppServices, ownerId = GUEST_OWNER_ID): AppStore {
  const recordRepository = new RecordRepository({
    ownerId,
    collections: COLLECTIONS,
    keyValueStore: services.keyValueStore,
    crashReporter: services.crashReporter,
    onSaveStatusChange: (saveStatus) => store.dispatch(saveStatusChanged(saveStatus)),
    onDamage: () => store.dispatch(damageDetected()),
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, recordRepository } },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
