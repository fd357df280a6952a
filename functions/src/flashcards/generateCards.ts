import { GENERATE_CARDS } from '@/domain/flashcards/generationContracts';

import { buildCardGenerationRequest } from '../languageModel/prompts/cardGenerationPrompt';
import { defineCallable } from '../platform/defineCallable';
import { assertPremium } from '../subscription/assertPremium';

export const generateCards = defineCallable(GENERATE_CARDS, async ({ uid, input }, services) => {
  await assertPremium(uid, services);
  return services.languageModel.generateReply(buildCardGenerationRequest(input.notes));
});
