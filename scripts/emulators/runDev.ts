import { LOOPBACK_HOST } from '@/dev/emulatorConfig';

import { runWithEmulators } from './runWithEmulators';

const ALL_INTERFACES_ADDRESS = '0.0.0.0';

const expoArguments = process.argv.slice(2);

void runWithEmulators({
  command: `npm run --silent dev:seed && expo start dev --go ${expoArguments.join(' ')}`,
  // The URL of a lazy bundle is relative to dev/, so it cannot name a module outside that directory.
  environment: { EXPO_NO_METRO_LAZY: '1' },
  bindAddress: expoArguments.includes('--localhost') ? LOOPBACK_HOST : ALL_INTERFACES_ADDRESS,
  isDataPersistent: true,
});
