import { type Profile, PROFILE_ID } from '@/domain/records/profileSchema';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

type ProfileSettings = Pick<
  Profile,
  'language' | 'themePreference' | 'newCardsPerDay' | 'minutesPerDay'
>;

const DEFAULT_MINUTES_PER_DAY = 30;

const DEFAULT_SETTINGS: ProfileSettings = {
  language: 'ro',
  themePreference: 'system',
  newCardsPerDay: 20,
};

/** Returns the default settings until a profile is saved. */
export function selectProfile(state: RootState): ProfileSettings {
  return selectRecord(state, 'profile', PROFILE_ID) ?? DEFAULT_SETTINGS;
}

export function selectMinutesPerDay(state: RootState): number {
  return selectProfile(state).minutesPerDay ?? DEFAULT_MINUTES_PER_DAY;
}

export function updateProfile(changes: Partial<ProfileSettings>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const profile = selectRecord(getState(), 'profile', PROFILE_ID) ?? {
      ...DEFAULT_SETTINGS,
      id: PROFILE_ID,
      createdAt: clock.getNowMs(),
    };
    dispatch(saveRecord('profile', { ...profile, ...changes }));
  };
}
