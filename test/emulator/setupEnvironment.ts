import { EMULATOR_ENVIRONMENT } from '@/dev/emulatorConfig';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
