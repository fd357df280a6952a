import { LOOPBACK_HOST } from '@/dev/emulatorConfig';

import { runWithEmulators } from './runWithEmulators';

void runWithEmulators({
  command: process.argv.slice(2).join(' '),
  bindAddress: LOOPBACK_HOST,
  isDataPersistent: false,
});
