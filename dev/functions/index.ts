import { createFunctions } from '@/functions/src/createFunctions';
import { createChatCompletionsModel } from '@/functions/src/languageModel/chatCompletionsModel';

import { createDevServerServices } from './createDevServerServices';
import { createEmulatorAdminApp } from './createEmulatorAdminApp';

const baseUrl = process.env.LANGUAGE_MODEL_URL;
const modelName = process.env.LANGUAGE_MODEL_NAME ?? '';
const apiKey = process.env.LANGUAGE_MODEL_API_KEY ?? '';

const services = createDevServerServices(createEmulatorAdminApp());
if (baseUrl) {
  services.languageModel = createChatCompletionsModel(() => ({ baseUrl, modelName, apiKey }));
}

export = createFunctions(services);
