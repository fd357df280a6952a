import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { buildCard, buildSvg, buildTrueFalse } from '@/test/contentSourceBuilders';

import { readSubject } from './readSubject';

const LESSON_FILE = '01-cell/lessons/01-cell.md';
const LESSON_TEXT =
  '---\nid: cell\ntitle: Celulă\nversion: 1\nsyllabusVariants: []\n---\n\nȘi\nîn\n';
const VALID_FILES = {
  'subject.yaml': 'id: biology\nisBundled: true',
  '01-cell/chapter.yaml': 'id: chapter-cell\ntitle: Citologie\nschoolYear: 9\nsyllabusVariants: []',
  [LESSON_FILE]: LESSON_TEXT,
  '01-cell/figures/cell.svg': buildSvg(),
  '01-cell/summary.md': 'Rezumat',
  '01-cell/exercises.yaml': stringify([buildTrueFalse()]),
  '01-cell/cards.yaml': stringify([buildCard()]),
};

function readFiles(overrides = {}, subjectId = 'biology') {
  const subjectsDirectory = mkdtempSync(path.join(tmpdir(), 'subjects-'));
  for (const [relativePath, data] of Object.entries({ ...VALID_FILES, ...overrides })) {
    const filePath = path.join(subjectsDirectory, 'biology', relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    if (data !== undefined) writeFileSync(filePath, data);
  }
  const failures = [];
  const subject = readSubject(subjectsDirectory, subjectId, failures);
  rmSync(subjectsDirectory, { recursive: true });
  return { subject, failures };
}

describe('readSubject', () => {
  it('reads every file of a chapter', () => {
    const expectedChapter = {
      id: 'chapter-cell',
      lessons: [{ id: 'cell' }],
      summary: { body: 'Rezumat' },
      exercises: { items: [buildTrueFalse()] },
      cards: { items: [buildCard()] },
      figures: [{ markdownPath: 'figures/cell.svg', svg: buildSvg() }],
    };

    expect(readFiles()).toMatchObject({ subject: { chapters: [expectedChapter] }, failures: [] });
  });

  it('returns no chapters for a subject without a directory', () => {
    expect(readFiles({}, 'logic')).toMatchObject({ subject: { chapters: [] }, failures: [] });
  });

  it.each(['philosophy', 'economics'])('does not bundle %s', (subjectId) => {
    expect(readFiles({}, subjectId).subject.isBundled).toBe(false);
  });

  it('ignores hidden files', () => {
    expect(readFiles({ '01-cell/lessons/.DS_Store': 'data' }).failures).toEqual([]);
  });

  it.each([
    ['a byte order mark', `\uFEFF${LESSON_TEXT}`],
    ['CRLF line endings', LESSON_TEXT.replaceAll('\n', '\r\n')],
    ['decomposed diacritics', LESSON_TEXT.normalize('NFD')],
  ])('reads a lesson with %s', (_name, text) => {
    const { subject } = readFiles({ [LESSON_FILE]: text });

    expect(subject.chapters[0].lessons).toMatchObject([{ title: 'Celulă', body: 'Și\nîn' }]);
  });

  it.each([
    ['file is missing', '01-cell/summary.md', undefined],
    ['file is empty', '01-cell/summary.md', '\n'],
    ['must be UTF-8', '01-cell/summary.md', Buffer.from('în', 'latin1')],
    ['front matter', LESSON_FILE, 'Text'],
    ['at line 1', '01-cell/cards.yaml', '- front: a: b'],
    ['Unresolved alias', '01-cell/cards.yaml', '- front: *Ion*'],
    ['isBundled: true', 'subject.yaml', 'id: biology\nisBundled: false'],
  ])('reports "%s" for %s', (expectedMessage, relativePath, data) => {
    expect(readFiles({ [relativePath]: data }).failures).toEqual([
      {
        filePath: expect.stringContaining(path.normalize(relativePath)),
        message: expect.stringContaining(expectedMessage),
      },
    ]);
  });

  describe('with one invalid exercise', () => {
    const exercises = [buildTrueFalse({ id: 'cell-02', difficulty: 4 }), buildTrueFalse()];
    const files = { '01-cell/exercises.yaml': stringify(exercises) };

    it('names the item and the field', () => {
      expect(readFiles(files).failures).toMatchObject([
        { itemId: 'cell-02', message: expect.stringMatching(/^difficulty: /) },
      ]);
    });

    it('keeps the valid exercises', () => {
      expect(readFiles(files).subject.chapters[0].exercises.items).toEqual([buildTrueFalse()]);
    });
  });
});
