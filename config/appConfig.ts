import Constants from 'expo-constants';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

/** Build settings. Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles. */
export const APP_CONFIG = {
  version: Constants.expoConfig?.version ?? '',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  reportsEmail: process.env.EXPO_PUBLIC_REPORTS_EMAIL,
  firebase: apiKey && projectId ? { apiKey, projectId } : undefined,
};
