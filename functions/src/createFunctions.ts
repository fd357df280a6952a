import type { HttpsFunction } from 'firebase-functions/https';

import { cleanUpAccounts } from './account/cleanUpAccounts';
import { createSignInCode } from './account/createSignInCode';
import { deleteAccount } from './account/deleteAccount';
import { exchangeSignInCode } from './account/exchangeSignInCode';
import { exportAccountData } from './account/exportAccountData';
import { signInPage } from './account/signInPage';
import type { FunctionDefinition } from './platform/functionDefinition';
import type { ServerServices } from './serverServices';
import { assessSimulationItem } from './simulations/assessSimulationItem';
import { closeAbandonedSimulations } from './simulations/closeAbandonedSimulations';
import { getSimulation } from './simulations/getSimulation';
import { startSimulation } from './simulations/startSimulation';
import { submitSimulation } from './simulations/submitSimulation';

const FUNCTION_DEFINITIONS: FunctionDefinition[] = [
  signInPage,
  createSignInCode,
  exchangeSignInCode,
  exportAccountData,
  deleteAccount,
  cleanUpAccounts,
  startSimulation,
  getSimulation,
  submitSimulation,
  assessSimulationItem,
  closeAbandonedSimulations,
];

/** Returns every Cloud Function by its deployed name. An entry point exports the result. */
export function createFunctions(services: ServerServices): Record<string, HttpsFunction> {
  return Object.fromEntries(
    FUNCTION_DEFINITIONS.map(({ name, createFunction }) => [name, createFunction(services)]),
  );
}
