import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { getEmulatorConfig } from './emulatorConfig';
import { getBundleHost } from './getBundleHost';
import { DevMenuHost } from './menu/DevMenuHost';
import { offsetClock } from './offsetClock';
import { installSimulatedNetwork } from './simulatedNetwork';

const deviceServices = createDeviceServices();

const services: AppServices = {
  ...deviceServices,
  ...createFirebaseServices(getEmulatorConfig(getBundleHost())),
  clock: offsetClock,
  networkMonitor: installSimulatedNetwork(deviceServices.networkMonitor),
};

registerRootComponent(() => createElement(DevMenuHost, null, createElement(App, { services })));
