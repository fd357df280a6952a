import { createFunctions } from '@/functions/src/createFunctions';
import { createChatCompletionsModel } from '@/functions/src/languageModel/chatCompletionsModel';

import { createDevServerServices } from './createDevServerServices';
import { createEmulatorAdminApp } from './createEmulatorAdminApp';

const {
  LANGUAGE_MODEL_URL: baseUrl,
  LANGUAGE_MODEL_NAME: modelName = '',
  LANGUAGE_MODEL_API_KEY: apiKey = '',
} = process.env;

const services = createDevServerServices(createEmulatorAdminApp());
if (baseUrl) {
  services.languageModel = createChatCompletionsModel(() => ({ baseUrl, modelName, apiKey }));
}

export = createFunctions(services);
