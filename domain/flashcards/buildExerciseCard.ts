import type { Exercise, FillInBlankExercise } from '../exercises/exerciseSchema';
import { shuffleOptions } from '../exercises/shuffleOptions';
import { formatMathAnswer } from '../math/formatMathAnswer';
import type { CardContent } from '../records/cardSchema';

// Study content is Romanian in every interface language.
const TRUE_FALSE_TEXTS = { question: '**Adevărat sau fals?**', true: 'Adevărat', false: 'Fals' };

function formatList(items: readonly string[], marker = '-'): string {
  const indent = ' '.repeat(marker.length + 1);
  return items.map((item) => `${marker} ${item.trim().replace(/\n/g, `\n${indent}`)}`).join('\n');
}

function formatBlanks({ blanks }: FillInBlankExercise): string[] {
  return blanks.map((blank, index) => {
    const answer =
      blank.kind === 'text'
        ? blank.value.replace(/[\\`*_$<>[\]]/g, '\\$&')
        : `$${formatMathAnswer(blank)}$`;
    return blanks.length > 1 ? `(${index + 1}) ${answer}` : answer;
  });
}

/** Returns the Markdown blocks of each side. */
function listBlocks(exercise: Exercise): { front: string[]; back: string[] } {
  const { id, prompt, explanation } = exercise;
  switch (exercise.type) {
    case 'multipleChoice': {
      const options = [exercise.answer, ...exercise.distractors.map(({ text }) => text)];
      return {
        front: [prompt, formatList(shuffleOptions(options, id, 0))],
        back: [exercise.answer, explanation],
      };
    }
    case 'trueFalse':
      return {
        front: [TRUE_FALSE_TEXTS.question, prompt],
        back: [TRUE_FALSE_TEXTS[`${exercise.answer}`], explanation],
      };
    case 'fillInBlank':
      return { front: [prompt], back: [...formatBlanks(exercise), explanation] };
    case 'matching': {
      const terms = exercise.pairs.map(({ left }) => left);
      const matches = exercise.pairs.map(({ right }) => right);
      const pairs = exercise.pairs.map(({ left, right }) => `${left} — ${right}`);
      return {
        front: [prompt, formatList(terms, '1.'), formatList(shuffleOptions(matches, id, 0))],
        back: [formatList(pairs, '1.'), explanation],
      };
    }
    case 'structured':
      return { front: [prompt], back: [exercise.modelAnswer] };
  }
}

/** Returns a self-contained card: the question with its options and figures, and the answer. */
export function buildExerciseCard(
  exercise: Exercise,
  figuresByPath: Readonly<Record<string, string>> = {},
): CardContent {
  const blocks = listBlocks(exercise);
  const front = blocks.front.map((block) => block.trim()).join('\n\n');
  const back = blocks.back.map((block) => block.trim()).join('\n\n');
  const figures = Object.entries(figuresByPath).filter(
    ([path]) => front.includes(path) || back.includes(path),
  );
  const card: CardContent = { front, back, textFormat: 'markdown' };
  return figures.length > 0 ? { ...card, figuresByPath: Object.fromEntries(figures) } : card;
}
