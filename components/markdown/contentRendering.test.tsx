import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { parseMarkdown } from '@/domain/markdown/parseMarkdown';
import { walkMarkdown } from '@/domain/markdown/walkMarkdown';
import { SUBJECT_OUTLINES } from '@/generated/content';
import { PAPERS } from '@/generated/server/papers';
import { WORK_LOADERS } from '@/generated/works';
import '@/locales/i18n';
import { getExerciseTexts } from '@/scripts/content/rules/exerciseTexts';

import { Markdown } from './Markdown';
import { preloadFormulaRenderer } from './useFormulaRenderer';

// `content:check` typesets every formula with the same module, so here one image stands for all.
jest.mock('./renderFormula', () => {
  const formula = jest.requireActual('./renderFormula').renderFormula('x');
  return { renderFormula: () => formula };
});

const UNPARSED_MARKUP_PATTERN = /\$|\*\*|`|\{\{|\[!|!\[|\\[a-zA-Z]{2}|^#+ |\| ?:?---/m;

const SUBJECT_IDS_WITH_CONTENT = SUBJECT_OUTLINES.filter(({ chapters }) => chapters.length > 0).map(
  ({ id }) => id,
);

function listSources({ lessonsById, summariesByChapterId, exercisesById, cardsById }) {
  return [
    ...Object.values(lessonsById).map((lesson) => lesson.body),
    ...Object.values(summariesByChapterId),
    ...Object.values(exercisesById).flatMap(getExerciseTexts),
    ...Object.values(cardsById).flatMap((card) => [card.front, card.back]),
  ];
}

function countImages(element) {
  if (typeof element === 'string') return 0;
  if (element.props.role === 'img') return 1;
  return (element.children ?? []).reduce((sum, child) => sum + countImages(child), 0);
}

function listTextsOutsideCode(element) {
  if (typeof element === 'string') return [element];
  const isCode = StyleSheet.flatten(element.props.style)?.fontFamily === FONT_FAMILIES.monospace;
  if (isCode || element.props.role === 'img') return [];
  return (element.children ?? []).flatMap(listTextsOutsideCode);
}

function inspectRendering(source, figuresByPath) {
  // The preset's native mocks record every call, which would keep all rendered trees in memory.
  jest.clearAllMocks();
  screen.rerender(<Markdown key={source} source={source} figuresByPath={figuresByPath} />);
  const tree = screen.toJSON();
  const imageNodes = walkMarkdown(parseMarkdown(source)).filter(
    (node) => 'tex' in node || node.type === 'figure',
  );
  return {
    source,
    missingImageCount: imageNodes.length - countImages(tree),
    unparsedTexts: listTextsOutsideCode(tree).filter((text) => UNPARSED_MARKUP_PATTERN.test(text)),
  };
}

/** No defect depends on the platform, so the iOS and Android runs each take every other text. */
function filterByPlatform(sources) {
  const parity = Platform.OS === 'ios' ? 0 : 1;
  return sources.filter((_source, index) => index % 2 === parity);
}

function listDefects(sources, figuresByPath = {}) {
  render(<Markdown source="" />);
  return filterByPlatform([...new Set(sources)])
    .map((source) => inspectRendering(source, figuresByPath))
    .filter((result) => result.missingImageCount > 0 || result.unparsedTexts.length > 0);
}

beforeAll(async () => {
  // React's development build captures a stack trace for every element that it creates.
  jest.replaceProperty(Error, 'stackTraceLimit', 0);
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await preloadFormulaRenderer();
});

it.each(SUBJECT_IDS_WITH_CONTENT)(
  'renders every text of %s without a missing image or leftover markup',
  (subjectId) => {
    const content = jest.requireActual(`@/generated/content/${subjectId}.json`);

    expect(listDefects(listSources(content), content.figuresByPath)).toEqual([]);
  },
);

it.each(Object.entries(WORK_LOADERS))('renders every text of %s', async (_workId, loadWork) => {
  const { studyText, essayPlan, exercises } = await loadWork();

  expect(listDefects([studyText, essayPlan, ...exercises.flatMap(getExerciseTexts)])).toEqual([]);
});

it.each(PAPERS)('renders every text of paper $id', ({ sections }) => {
  const groups = sections.flatMap((section) => section.groups);
  const passages = groups.flatMap(({ passage }) => passage ?? []);
  const itemTexts = groups.flatMap(({ items }) => items.flatMap(getExerciseTexts));

  expect(listDefects([...passages, ...itemTexts])).toEqual([]);
});
