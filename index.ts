import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { APP_CONFIG } from '@/config/appConfig';
import type { AppServices } from '@/services/appServices';
import { createDeviceBilling } from '@/services/billing/createDeviceBilling';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { createPresignedMediaStore } from '@/services/mediaStore/createPresignedMediaStore';
import { devicePushNotifications } from '@/services/pushNotifications/devicePushNotifications';

const firebaseServices = createFirebaseServices(APP_CONFIG.firebase);

const services: AppServices = {
  ...createDeviceServices(),
  ...firebaseServices,
  billing: createDeviceBilling(),
  mediaStore: createPresignedMediaStore(firebaseServices.functionsClient),
  pushNotifications: devicePushNotifications,
};

registerRootComponent(() => createElement(App, { services }));
