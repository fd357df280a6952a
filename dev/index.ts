import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { acceptOffsetDeadlines } from './acceptOffsetDeadlines';
import { getEmulatorConfig } from './emulatorConfig';
import { fakeBilling } from './fakeBilling';
import { createFakeMediaStore } from './fakeMediaStore';
import { fakePush } from './fakePush';
import { getBundleHost } from './getBundleHost';
import { DevMenuHost } from './menu/DevMenuHost';
import { offsetClock } from './offsetClock';
import { SAMPLE_AUDIO_URLS_BY_KEY } from './sampleRecording';
import { installSimulatedNetwork } from './simulatedNetwork';

const deviceServices = createDeviceServices();
const firebaseServices = createFirebaseServices(getEmulatorConfig(getBundleHost()));
const networkMonitor = installSimulatedNetwork(deviceServices.networkMonitor);

const services: AppServices = {
  ...deviceServices,
  ...firebaseServices,
  clock: offsetClock,
  functionsClient: acceptOffsetDeadlines(firebaseServices.functionsClient),
  networkMonitor,
  billing: fakeBilling,
  pushNotifications: fakePush,
  mediaStore: createFakeMediaStore(
    { auth: firebaseServices.auth, networkMonitor },
    SAMPLE_AUDIO_URLS_BY_KEY,
  ),
};

registerRootComponent(() => createElement(DevMenuHost, null, createElement(App, { services })));
