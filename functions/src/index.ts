import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

import { listAllowedRedirectUris } from './account/redirectUris';
import { createFunctions } from './createFunctions';
import { createAdminServices } from './platform/createAdminServices';

// A parameter's `value()` is readable only while a function runs, not while this module loads.
const webApiKey = defineString('WEB_API_KEY', {
  description: 'The API key of the Firebase web app',
});
const webAppOrigins = defineString('WEB_APP_ORIGINS', {
  description: 'The comma-separated origins of the web app, such as https://example.web.app',
});

setGlobalOptions({ maxInstances: 20, memory: '512MiB' });

export = createFunctions({
  ...createAdminServices(initializeApp()),
  signInSettings: {
    getApiKey: () => webApiKey.value(),
    isRedirectAllowed: (redirectUri) =>
      listAllowedRedirectUris(webAppOrigins.value()).includes(redirectUri),
  },
});
