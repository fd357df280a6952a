import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { listAllowedRedirectUris } from './account/redirectUris';
import { createFunctions } from './createFunctions';
import { createChatCompletionsModel } from './languageModel/chatCompletionsModel';
import { createS3ObjectStore } from './media/s3ObjectStore';
import { createAdminServices } from './platform/createAdminServices';
import { APP_STORE_URLS, createAppStoreVerifier } from './subscription/appStoreVerifier';
import { createGooglePlayVerifier, GOOGLE_PLAY_URLS } from './subscription/googlePlayVerifier';
import { combineVerifiers } from './subscription/receiptVerifier';

// A parameter's `value()` is readable only while a function runs, not while this module loads.
const webApiKey = defineString('WEB_API_KEY', {
  description: 'The API key of the Firebase web app',
});
const webAppOrigins = defineString('WEB_APP_ORIGINS', {
  description: 'The comma-separated origins of the web app, such as https://example.web.app',
});
const applicationId = defineString('APPLICATION_ID', {
  description: 'The iOS bundle identifier and Android package name',
  default: 'ro.sporlabac.app',
});
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playServiceAccount = defineSecret('PLAY_SERVICE_ACCOUNT');
const s3BucketUrl = defineString('S3_BUCKET_URL', {
  description: 'The URL of the private bucket, such as https://s3.example.com/bucket',
});
const s3Region = defineString('S3_REGION');
const s3AccessKeyId = defineString('S3_ACCESS_KEY_ID');
const s3SecretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
const languageModelUrl = defineString('LANGUAGE_MODEL_URL', {
  description: 'The URL before /chat/completions, such as https://model.example.com/v1',
});
const languageModelName = defineString('LANGUAGE_MODEL_NAME');
const languageModelApiKey = defineSecret('LANGUAGE_MODEL_API_KEY');

setGlobalOptions({
  maxInstances: 20,
  memory: '512MiB',
  secrets: [appStorePrivateKey, playServiceAccount, s3SecretAccessKey, languageModelApiKey],
});

export = createFunctions({
  ...createAdminServices(initializeApp()),
  signInSettings: {
    getApiKey: () => webApiKey.value(),
    isRedirectAllowed: (redirectUri) =>
      listAllowedRedirectUris(webAppOrigins.value()).includes(redirectUri),
  },
  receiptVerifier: combineVerifiers({
    appStore: createAppStoreVerifier(() => ({
      ...APP_STORE_URLS,
      bundleId: applicationId.value(),
      issuerId: appStoreIssuerId.value(),
      keyId: appStoreKeyId.value(),
      privateKey: appStorePrivateKey.value(),
    })),
    googlePlay: createGooglePlayVerifier(() => ({
      ...GOOGLE_PLAY_URLS,
      packageName: applicationId.value(),
      serviceAccountJson: playServiceAccount.value(),
    })),
  }),
  objectStore: createS3ObjectStore(() => ({
    bucketUrl: s3BucketUrl.value(),
    region: s3Region.value(),
    accessKeyId: s3AccessKeyId.value(),
    secretAccessKey: s3SecretAccessKey.value().trim(),
  })),
  languageModel: createChatCompletionsModel(() => ({
    baseUrl: languageModelUrl.value(),
    modelName: languageModelName.value(),
    apiKey: languageModelApiKey.value().trim(),
  })),
});
