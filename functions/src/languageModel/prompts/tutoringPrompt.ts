import { z } from 'zod';

import type {
  Correction,
  CorrectionItem,
  TutorMessage,
} from '@/domain/corrections/correctionSchemas';
import type { CorrectionTask } from '@/domain/corrections/correctionTask';

import { breakControlTokens, DELIMITER_RULE, delimitText } from '../delimitText';
import type { ModelMessage, ModelRequest } from '../languageModel';
import { formatAnsweredTask } from './formatAnsweredTask';

const MAX_REPLY_LENGTH = 10_000;

/** Six exchanges and the new question. Some chat templates require a question to come first. */
const MAX_CONTEXT_MESSAGE_COUNT = 13;

const INSTRUCTIONS = `Ești tutorele unui elev care se pregătește pentru Bacalaureat. Discutați un răspuns al lui, deja corectat.

- Explică de ce a pierdut puncte și cum le poate obține, pornind de la ce a scris el.
- Răspunde cald și scurt, în cel mult 200 de cuvinte, în română, la persoana a II-a singular.
- Nu poți schimba punctajul. Corectarea este automată: dacă ți se pare greșită, spune asta.
- Nu inventa citate, date sau formule. Dacă nu ești sigur, spune asta.
- La întrebări fără legătură cu învățatul, revino politicos la exercițiu.
- Poți folosi liste și text îngroșat în Markdown, fără HTML, linkuri sau imagini. Scrie formulele în LaTeX, între $ și $.
- ${DELIMITER_RULE} Răspunde la ultima întrebare a elevului.`;

function formatItem({ requirement, awardedPoints, maxPoints, comment }: CorrectionItem): string {
  return `${requirement}\nPunctaj: ${awardedPoints} din ${maxPoints}. ${comment}`;
}

function formatTurn({ role, text }: TutorMessage): ModelMessage {
  if (role === 'tutor') return { role: 'assistant', text: breakControlTokens(text) };
  return { role: 'user', text: delimitText('intrebare_elev', text) };
}

/** `conversation` ends with the question to answer. */
export function buildTutoringRequest(
  task: CorrectionTask,
  correction: Correction,
  conversation: TutorMessage[],
): ModelRequest<string> {
  const context = [
    INSTRUCTIONS,
    formatAnsweredTask(task, correction),
    delimitText('corectare', correction.items.map(formatItem).join('\n\n')),
  ];
  return {
    task: 'tutoring',
    messages: [
      { role: 'system', text: context.join('\n\n') },
      ...conversation.slice(-MAX_CONTEXT_MESSAGE_COUNT).map(formatTurn),
    ],
    replyFormat: 'text',
    replySchema: z.string().trim().min(1).max(MAX_REPLY_LENGTH),
    maxTokenCount: 2_000,
  };
}
