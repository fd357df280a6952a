import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { getEmulatorConfig } from './emulatorConfig';

const services = { ...createDeviceServices(), ...createFirebaseServices(getEmulatorConfig()) };

registerRootComponent(() => createElement(App, { services }));
