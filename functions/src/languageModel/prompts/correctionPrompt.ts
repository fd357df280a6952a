import { z } from 'zod';

import type { WrittenAnswer } from '@/domain/corrections/correctionSchemas';
import type { CorrectionTask } from '@/domain/corrections/correctionTask';
import type { RequirementGrade } from '@/domain/corrections/scoreCorrection';
import type { Requirement } from '@/domain/exercises/rubricSchema';
import { listAllowedPoints } from '@/domain/exercises/selfAssessment';

import { DELIMITER_RULE, delimitText } from '../delimitText';
import type { ModelRequest } from '../languageModel';
import { createReplyTextSchema, PLAIN_TEXT_RULE } from '../replyText';
import { formatAnsweredTask } from './formatAnsweredTask';

const MAX_COMMENT_LENGTH = 2_000;

const INSTRUCTIONS = `Ești profesor evaluator la Bacalaureat. Corectezi răspunsul unui elev după barem.

- Punctează fiecare cerință separat, numai cu unul dintre punctajele ei permise.
- Punctează doar ce a scris elevul. Rezolvarea model este un reper: orice altă rezolvare corectă primește același punctaj.
- Nu număra cuvintele. Consideră limitele de cuvinte respectate, pentru că se verifică separat.
- Nu vezi scrisul de mână: consideră textul lizibil. Semnul [?] înlocuiește un cuvânt care nu a putut fi transcris și nu este o greșeală.
- În comentariu, spune-i elevului în una sau două propoziții ce lipsește sau ce este greșit. La punctaj maxim, lasă comentariul gol.
- Scrie în română, cu diacritice, la persoana a II-a singular. ${PLAIN_TEXT_RULE}
- ${DELIMITER_RULE}

Răspunde numai cu un obiect JSON care are o intrare pentru fiecare cerință, în ordinea din barem:
{"grades": [{"requirementNumber": 1, "comment": "...", "points": 0}]}`;

// `comment` precedes `points`, so that the model states its reason before it chooses a score.
const gradeSchema = z.object({
  requirementNumber: z.number(),
  comment: createReplyTextSchema(0, MAX_COMMENT_LENGTH),
  points: z.number(),
});

function formatRequirement(requirement: Requirement, index: number): string {
  const levels = requirement.levels ?? [];
  return [
    `Cerința ${index + 1}: ${requirement.requirement}`,
    `Punctaje permise: ${listAllowedPoints(requirement).join(', ')}`,
    ...levels.map(({ points, description }) => `- ${points} p: ${description}`),
  ].join('\n');
}

export function buildCorrectionRequest(
  task: CorrectionTask,
  answer: WrittenAnswer,
): ModelRequest<{ grades: RequirementGrade[] }> {
  const rubricText = delimitText('barem', task.rubric.map(formatRequirement).join('\n\n'));
  const gradesSchema = z
    .array(gradeSchema)
    .length(task.rubric.length)
    .refine(
      (grades) => grades.every(({ requirementNumber }, index) => requirementNumber === index + 1),
      'grades must follow the order of the rubric',
    );
  return {
    task: 'correction',
    messages: [
      { role: 'system', text: `${INSTRUCTIONS}\n\n${rubricText}` },
      { role: 'user', text: formatAnsweredTask(task, answer) },
    ],
    replyFormat: 'json',
    replySchema: z.object({ grades: gradesSchema }),
    maxTokenCount: 4_000,
  };
}
