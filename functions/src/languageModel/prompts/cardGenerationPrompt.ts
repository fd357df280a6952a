import { z } from 'zod';

import type { CardSides } from '@/domain/records/cardSchema';

import { DELIMITER_RULE, delimitText } from '../delimitText';
import type { ModelRequest } from '../languageModel';
import { createReplyTextSchema, PLAIN_TEXT_RULE } from '../replyText';

const MAX_CARD_COUNT = 20;
const MAX_SIDE_LENGTH = 1_000;

const INSTRUCTIONS = `Faci carduri de memorare din notițele unui elev care se pregătește pentru Bacalaureat.

- Fă cel mult ${MAX_CARD_COUNT} de carduri, pentru ideile cele mai importante, fără repetări.
- Un card verifică o singură idee: pe față, o întrebare care se înțelege fără notițe; pe verso, un răspuns scurt.
- Folosește numai informații din notițe. Omite afirmațiile care sunt evident greșite.
- Scrie în română, cu diacritice. ${PLAIN_TEXT_RULE}
- ${DELIMITER_RULE}

Răspunde numai cu un obiect JSON: {"cards": [{"front": "...", "back": "..."}]}. Dacă notițele nu conțin nimic de învățat, lasă lista goală.`;

const sideSchema = createReplyTextSchema(1, MAX_SIDE_LENGTH);
const cardsSchema = z.array(z.object({ front: sideSchema, back: sideSchema })).max(MAX_CARD_COUNT);

export function buildCardGenerationRequest(notes: string): ModelRequest<{ cards: CardSides[] }> {
  return {
    task: 'cardGeneration',
    messages: [
      { role: 'system', text: INSTRUCTIONS },
      { role: 'user', text: delimitText('notite', notes) },
    ],
    replyFormat: 'json',
    replySchema: z.object({ cards: cardsSchema }),
    maxTokenCount: 4_000,
  };
}
