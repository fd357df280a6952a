import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { APP_CONFIG } from '@/config/appConfig';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

const services: AppServices = {
  ...createDeviceServices(),
  ...createFirebaseServices(APP_CONFIG.firebase),
};

registerRootComponent(() => createElement(App, { services }));
