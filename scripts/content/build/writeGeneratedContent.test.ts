import { mkdtempSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  buildCard,
  buildChapter,
  buildFigure,
  buildLesson,
  buildSubject,
  buildSvg,
  buildTrueFalse,
} from '@/test/contentSourceBuilders';

import { writeGeneratedContent } from './writeGeneratedContent';

const CHAPTER = buildChapter({
  syllabusVariants: ['optics'],
  lessons: [
    buildLesson({ body: 'Text', syllabusVariants: ['teoretic', 'optics'] }),
    buildLesson({ id: 'lens', body: 'Lentila' }),
  ],
  exercises: [buildTrueFalse()],
  cards: [buildCard({ lessonId: 'lens' })],
  figures: [buildFigure()],
});
const SUBJECTS = [
  buildSubject({ id: 'physics', chapters: [CHAPTER] }),
  buildSubject({ id: 'economics', isBundled: false }),
];

describe('writeGeneratedContent', () => {
  let outputDirectory;
  const readOutput = (fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8');
  const readLessonOutlines = () => JSON.parse(readOutput('manifest.json'))[0].chapters[0].lessons;

  beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'generated-content-'));
    writeGeneratedContent(SUBJECTS, outputDirectory);
  });

  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  it('lists each exercise and card under its lesson in the manifest', () => {
    expect(readLessonOutlines()).toMatchObject([
      { id: 'cell', exerciseIds: ['cell-01'], cardIds: [] },
      { id: 'lens', exerciseIds: [], cardIds: ['cell-card-01'] },
    ]);
  });

  it('merges the variants of a lesson and its chapter', () => {
    expect(readLessonOutlines()[0].syllabusVariants).toEqual(['optics', 'teoretic']);
  });

  it('rounds the reading time up', () => {
    expect(readLessonOutlines()[0].readingMinutes).toBe(1);
  });

  it('writes the texts of a subject by id', () => {
    expect(JSON.parse(readOutput('physics.json'))).toEqual({
      lessonsById: {
        cell: { id: 'cell', version: 1, body: 'Text' },
        lens: { id: 'lens', version: 1, body: 'Lentila' },
      },
      summariesByChapterId: { 'chapter-cell': 'Rezumat' },
      exercisesById: { 'cell-01': buildTrueFalse() },
      cardsById: { 'cell-card-01': buildCard({ lessonId: 'lens' }) },
      figuresByPath: { 'figures/cell.svg': buildSvg() },
    });
  });

  it('writes the texts of an online subject', () => {
    expect(JSON.parse(readOutput('economics.json')).lessonsById).toHaveProperty('cell');
  });

  it('writes a loader for bundled subjects only', () => {
    expect(readOutput('index.js').match(/import\(.*?\)/g)).toEqual(["import('./physics.json')"]);
  });

  it('does not rewrite an unchanged file', () => {
    const filePath = path.join(outputDirectory, 'physics.json');
    utimesSync(filePath, 0, 0);

    writeGeneratedContent(SUBJECTS, outputDirectory);

    expect(statSync(filePath).mtimeMs).toBe(0);
  });

  it('rewrites a changed file', () => {
    writeGeneratedContent([buildSubject({ id: 'physics', chapters: [] })], outputDirectory);

    expect(JSON.parse(readOutput('physics.json')).lessonsById).toEqual({});
  });
});
