import { randomUUID } from 'expo-crypto';

import { GENERATE_CARDS } from '@/domain/flashcards/generationContracts';
import type { CardGeneration } from '@/domain/records/cardGenerationSchema';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

export const EMPTY_GENERATION: CardGeneration = { notes: null, draftCards: [] };

export function selectCardGeneration(state: RootState, generationId: string): CardGeneration {
  return selectRecord(state, 'cardGenerations', generationId) ?? EMPTY_GENERATION;
}

export function updateCardGeneration(
  generationId: string,
  changes: Partial<CardGeneration>,
): AppThunk {
  return (dispatch, getState) => {
    const generation = selectCardGeneration(getState(), generationId);
    dispatch(saveRecord('cardGenerations', { ...generation, ...changes, id: generationId }));
  };
}

/** Stores the draft cards for `notes`, also if their screen has closed. Resolves to their count. */
export function generateDraftCards(generationId: string, notes: string): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { functionsClient }) => {
    const { cards } = await functionsClient.callFunction(GENERATE_CARDS, { notes });
    const draftCards = cards.map((card) => ({ ...card, id: randomUUID(), isAccepted: true }));
    dispatch(updateCardGeneration(generationId, { draftCards }));
    return draftCards.length;
  };
}
