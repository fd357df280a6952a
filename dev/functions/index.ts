import { createFunctions } from '@/functions/src/createFunctions';

import { createDevServerServices } from './createDevServerServices';
import { createEmulatorAdminApp } from './createEmulatorAdminApp';

export = createFunctions(createDevServerServices(createEmulatorAdminApp()));
