import type { MultipleChoiceExercise } from '@/domain/exercises/exerciseSchema';

/** A question whose key is "Eminescu". */
export function buildQuizExercise(id: string): MultipleChoiceExercise {
  return {
    id,
    type: 'multipleChoice',
    lessonId: 'ro-lesson',
    difficulty: 1,
    points: 2,
    prompt: `Întrebarea ${id}`,
    answer: 'Eminescu',
    distractors: ['Arghezi', 'Blaga', 'Slavici'].map((text) => ({
      text,
      feedback: `Nu e ${text}.`,
    })),
    explanation: 'Poemul a apărut în 1883.',
  };
}
