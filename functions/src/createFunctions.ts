import type { HttpsFunction } from 'firebase-functions/https';

import { cleanUpAccounts } from './account/cleanUpAccounts';
import { createSignInCode } from './account/createSignInCode';
import { deleteAccount } from './account/deleteAccount';
import { exchangeSignInCode } from './account/exchangeSignInCode';
import { exportAccountData } from './account/exportAccountData';
import { signInPage } from './account/signInPage';
import { getCompetitionWeek } from './competition/getCompetitionWeek';
import { submitCompetitionAnswers } from './competition/submitCompetitionAnswers';
import { askTutor } from './corrections/askTutor';
import { correctAnswer } from './corrections/correctAnswer';
import { deletePhotoPage } from './corrections/deletePhotoPage';
import { transcribePhotoPage } from './corrections/transcribePhotoPage';
import { generateCards } from './flashcards/generateCards';
import { purgeDeletedPacks } from './flashcards/purgeDeletedPacks';
import { getAudioUrl } from './media/getAudioUrl';
import { getPhotoUploadUrl } from './media/getPhotoUploadUrl';
import { getPhotoUrl } from './media/getPhotoUrl';
import { removePhoto } from './media/removePhoto';
import type { FunctionDefinition } from './platform/functionDefinition';
import type { ServerServices } from './serverServices';
import { assessSimulationItem } from './simulations/assessSimulationItem';
import { closeAbandonedSimulations } from './simulations/closeAbandonedSimulations';
import { getSimulation } from './simulations/getSimulation';
import { startSimulation } from './simulations/startSimulation';
import { submitSimulation } from './simulations/submitSimulation';
import { getEntitlement } from './subscription/getEntitlement';
import { preparePurchase } from './subscription/preparePurchase';
import { verifyPurchase } from './subscription/verifyPurchase';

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
  getEntitlement,
  preparePurchase,
  verifyPurchase,
  getPhotoUploadUrl,
  getPhotoUrl,
  removePhoto,
  getAudioUrl,
  correctAnswer,
  transcribePhotoPage,
  deletePhotoPage,
  askTutor,
  generateCards,
  purgeDeletedPacks,
  getCompetitionWeek,
  submitCompetitionAnswers,
];

/** Returns every Cloud Function by its deployed name. An entry point exports the result. */
export function createFunctions(services: ServerServices): Record<string, HttpsFunction> {
  return Object.fromEntries(
    FUNCTION_DEFINITIONS.map(({ name, createFunction }) => [name, createFunction(services)]),
  );
}
