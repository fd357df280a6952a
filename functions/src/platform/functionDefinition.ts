import type { HttpsFunction } from 'firebase-functions/https';

import type { ServerServices } from '../serverServices';

export type FunctionDefinition = {
  name: string;
  createFunction(services: ServerServices): HttpsFunction;
};
