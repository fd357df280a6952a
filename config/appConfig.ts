import Constants from 'expo-constants';

/** Build settings. Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles. */
export const APP_CONFIG = {
  version: Constants.expoConfig?.version ?? '',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
