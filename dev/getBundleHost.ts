import Constants from 'expo-constants';

/** Returns the host that served the JavaScript bundle, on which the emulators also run. */
export function getBundleHost(): string | undefined {
  if (process.env.EXPO_OS === 'web') return location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0];
}
