import type { HttpsFunction } from 'firebase-functions/https';

import { cleanUpAccounts } from './account/cleanUpAccounts';
import { createSignInCode } from './account/createSignInCode';
import { deleteAccount } from './account/deleteAccount';
import { exchangeSignInCode } from './account/exchangeSignInCode';
import { exportAccountData } from './account/exportAccountData';
import { signInPage } from './account/signInPage';
import type { FunctionDefinition } from './platform/functionDefinition';
import type { ServerServices } from './serverServices';

const FUNCTION_DEFINITIONS: FunctionDefinition[] = [
  signInPage,
  createSignInCode,
  exchangeSignInCode,
  exportAccountData,
  deleteAccount,
  cleanUpAccounts,
];

/** Returns every Cloud Function by its deployed name. An entry point exports the result. */
export function createFunctions(services: ServerServices): Record<string, HttpsFunction> {
  return Object.fromEntries(
    FUNCTION_DEFINITIONS.map(({ name, createFunction }) => [name, createFunction(services)]),
  );
}
