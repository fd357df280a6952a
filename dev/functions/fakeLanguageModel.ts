import type {
  LanguageModel,
  ModelRequest,
  ModelTask,
} from '@/functions/src/languageModel/languageModel';

/** Captures the two highest scores of a requirement in the correction prompt. */
const ALLOWED_POINTS_PATTERN = /^Punctaje permise: (\d+), (\d+)/gm;

/** Ignores the answer: every second requirement loses points, starting with the first. */
function buildSampleGrades({ messages }: ModelRequest): unknown {
  const matches = messages[0]?.text.matchAll(ALLOWED_POINTS_PATTERN) ?? [];
  const grades = [...matches].map(([, fullPoints, partialPoints], index) => {
    const isPartial = index % 2 === 0;
    return {
      requirementNumber: index + 1,
      comment: isPartial ? '[Exemplu] Punctaj de probă: răspunsul nu a fost citit.' : '',
      points: Number(isPartial ? partialPoints : fullPoints),
    };
  });
  return { grades };
}

const SAMPLE_BUILDERS: Record<ModelTask, (request: ModelRequest) => unknown> = {
  correction: buildSampleGrades,
  transcription: () => ({
    transcript: '[Exemplu] Transcriere de probă: fotografia nu a fost citită.',
  }),
  tutoring: () =>
    String.raw`[Exemplu] Răspuns **de probă**: întrebarea nu a fost citită. O formulă arată așa: $\Delta = b^2 - 4ac$.`,
  cardGeneration: () => ({
    cards: [
      { front: '[Exemplu] Ce organit produce energia celulei?', back: 'Mitocondria' },
      { front: '[Exemplu] Cum se calculează discriminantul?', back: String.raw`\(b^2 - 4ac\)` },
      { front: '[Exemplu] Cine a scris „Moara cu noroc”?', back: 'Ioan Slavici' },
    ],
  }),
};

/** Replies with samples that say so. */
export const fakeLanguageModel: LanguageModel = {
  generateReply: async (request) =>
    request.replySchema.parse(SAMPLE_BUILDERS[request.task](request)),
};
