import { networkInterfaces } from 'node:os';

import { SIGN_IN_CALLBACK_PATH } from '@/domain/account/signInRequest';
import { PHONE_REDIRECT_URI } from '@/functions/src/account/redirectUris';
import type { SignInSettings } from '@/functions/src/serverServices';

import { EMULATOR_PORTS, getEmulatorConfig } from '../emulatorConfig';

/** The callback in a browser (`http://host:port/`) or in Expo Go (`exp://host:port/--/`). */
const DEV_REDIRECT_PATTERN = new RegExp(
  `^(?:http|exp)://([\\w.]+):\\d+/(?:--/)?${SIGN_IN_CALLBACK_PATH}$`,
);

function listLocalHosts(): string[] {
  const interfaces = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return ['localhost', ...interfaces.map(({ address }) => address)];
}

export const devSignInSettings: SignInSettings = {
  getApiKey: () => getEmulatorConfig().apiKey,
  authEmulatorPort: EMULATOR_PORTS.authPort,
  isRedirectAllowed(redirectUri) {
    const host = DEV_REDIRECT_PATTERN.exec(redirectUri)?.[1] ?? '';
    return redirectUri === PHONE_REDIRECT_URI || listLocalHosts().includes(host);
  },
};
