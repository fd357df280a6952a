/** Builders of valid content, in the shape that scripts/content/source returns. */

const COMMON_FIELDS = {
  id: 'cell-01',
  lessonId: 'cell',
  difficulty: 2,
  points: 5,
  prompt: 'Întrebare',
  explanation: 'Explicație',
};

export function buildList(length, buildItem) {
  return Array.from({ length }, (_item, index) => buildItem(index));
}

export function buildDistractors(...texts) {
  return texts.map((text) => ({ text, feedback: 'Greșeală' }));
}

export function buildMultipleChoice(overrides = {}) {
  const distractors = buildDistractors('ribozom', 'lizozom', 'vacuolă');
  return { ...COMMON_FIELDS, type: 'multipleChoice', answer: 'nucleu', distractors, ...overrides };
}

export function buildTrueFalse(overrides = {}) {
  return { ...COMMON_FIELDS, type: 'trueFalse', answer: false, ...overrides };
}

export function buildFillInBlank(overrides = {}) {
  const blanks = [{ kind: 'text', value: 'citoplasmă' }];
  return { ...COMMON_FIELDS, type: 'fillInBlank', blanks, ...overrides };
}

export function buildMatching(overrides = {}) {
  const pairs = buildList(3, (index) => ({ left: `organit ${index}`, right: `rol ${index}` }));
  return { ...COMMON_FIELDS, type: 'matching', pairs, ...overrides };
}

export function buildStructured(overrides = {}) {
  const rubric = [{ requirement: 'Cerință', maxPoints: 5 }];
  return { ...COMMON_FIELDS, type: 'structured', rubric, modelAnswer: 'Rezolvare', ...overrides };
}

export function buildCard(overrides = {}) {
  return { id: 'cell-card-01', lessonId: 'cell', front: 'Față', back: 'Verso', ...overrides };
}

/** Returns 9 multiple-choice items, then one of each other type, the structured item last. */
export function buildExercises() {
  const multipleChoiceBuilders = buildList(9, () => buildMultipleChoice);
  const otherBuilders = [buildTrueFalse, buildFillInBlank, buildMatching, buildStructured];
  return [...multipleChoiceBuilders, ...otherBuilders].map((buildExercise, index) =>
    buildExercise({ id: `cell-${index}`, prompt: `Întrebarea ${index}` }),
  );
}

export function buildCards() {
  return buildList(9, (index) => buildCard({ id: `cell-card-${index}`, front: `Fața ${index}` }));
}

export function buildLessonBody(wordCount = 600) {
  return `${'cuvânt '.repeat(wordCount - 1)}\n\n> [!WARNING]\n> Atenție`;
}

export function buildLesson(overrides = {}) {
  return {
    filePath: 'lessons/01-cell.md',
    id: 'cell',
    title: 'Celula',
    version: 1,
    syllabusVariants: [],
    body: buildLessonBody(),
    ...overrides,
  };
}

export function buildSvg(children = '') {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 100">${children}</svg>`;
}

export function buildFigure(overrides = {}) {
  const filePath = 'figures/cell.svg';
  return { filePath, markdownPath: filePath, svg: buildSvg(), ...overrides };
}

export function buildChapter({
  exercises = buildExercises(),
  cards = buildCards(),
  summary = 'Rezumat',
  ...overrides
} = {}) {
  return {
    filePath: 'chapter.yaml',
    id: 'chapter-cell',
    title: 'Citologie',
    schoolYear: 9,
    syllabusVariants: [],
    lessons: [buildLesson()],
    summary: { filePath: 'summary.md', body: summary },
    exercises: { filePath: 'exercises.yaml', items: exercises },
    cards: { filePath: 'cards.yaml', items: cards },
    figures: [],
    ...overrides,
  };
}

export function buildSubject(overrides = {}) {
  const chapters = [buildChapter()];
  return { filePath: 'subject.yaml', id: 'biology', isBundled: true, chapters, ...overrides };
}
