import type { WrittenAnswer } from '@/domain/corrections/correctionSchemas';
import type { CorrectionTask } from '@/domain/corrections/correctionTask';
import { common } from '@/locales/ro/common';

import { delimitText } from '../delimitText';

/** The part of a prompt that states the exercise, its model answer and the student's answer. */
export function formatAnsweredTask(
  { subjectId, prompt, modelAnswer }: CorrectionTask,
  { answerText, finalAnswer }: WrittenAnswer,
): string {
  const finalLine = finalAnswer.trim() === '' ? '' : `\n\nRăspuns final: ${finalAnswer}`;
  return [
    `Disciplina: ${common.subjects[subjectId]}`,
    delimitText('enunt', prompt),
    delimitText('rezolvare_model', modelAnswer),
    delimitText('raspuns_elev', answerText + finalLine),
  ].join('\n\n');
}
