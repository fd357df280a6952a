import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { BaseRecord } from '@/domain/records/baseRecordSchema';
import { COLLECTIONS } from '@/domain/records/collections';
import type { AppServices } from '@/services/appServices';
import { RecordRepository } from '@/store/persistence/RecordRepository';
import { GUEST_OWNER_ID } from '@/store/persistence/storageKeys';
import {
  damageDetected,
  saveStatusChanged,
  storageStatusReducer,
} from '@/store/persistence/storageStatusSlice';
import { recordsReducer } from '@/store/records/recordsReducer';
import { SyncCursor } from '@/store/sync/SyncCursor';
import { SyncScheduler } from '@/store/sync/SyncScheduler';
import { syncStatusReducer } from '@/store/sync/syncStatusSlice';

const rootReducer = combineReducers({
  records: recordsReducer,
  storageStatus: storageStatusReducer,
  syncStatus: syncStatusReducer,
});

type ThunkServices = AppServices & {
  /** `GUEST_OWNER_ID` or a uid. */
  ownerId: string;
  recordRepository: RecordRepository;
  syncCursor: SyncCursor;
  recordScheduler: SyncScheduler;
  /** Separate from `recordScheduler`, so that a slow function never delays an autosave. */
  requestScheduler: SyncScheduler;
  /** The local versions that the server refused. A later edit is another object, and is sent. */
  refusedVersions: Set<BaseRecord>;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A store holds the data of one owner. To switch owner, dispatch `closeStore` and create another. */
export function createAppStore(services: AppServices, ownerId = GUEST_OWNER_ID): AppStore {
  const recordRepository: RecordRepository = new RecordRepository({
    ownerId,
    collections: COLLECTIONS,
    keyValueStore: services.keyValueStore,
    crashReporter: services.crashReporter,
    onSaveStatusChange: (saveStatus) => store.dispatch(saveStatusChanged(saveStatus)),
    onDamage: async () => {
      store.dispatch(damageDetected());
      await thunkServices.syncCursor.resetState();
      void thunkServices.recordScheduler.requestRun();
    },
  });
  const thunkServices: ThunkServices = {
    ...services,
    ownerId,
    recordRepository,
    syncCursor: new SyncCursor(ownerId, services.keyValueStore, recordRepository),
    recordScheduler: new SyncScheduler(),
    requestScheduler: new SyncScheduler(),
    refusedVersions: new Set(),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
