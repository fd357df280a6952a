import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { exerciseSchema } from '@/domain/exercises/exerciseSchema';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import type { Failure } from '../failures';
import {
  listDirectory,
  readMarkdownFile,
  readTextFile,
  readYamlFile,
  readYamlList,
} from './sourceFiles';
import {
  cardSchema,
  chapterHeaderSchema,
  lessonHeaderSchema,
  subjectHeaderSchema,
} from './sourceSchemas';
import type { ChapterSource, FigureSource, SubjectSource } from './sourceTypes';

const ONLINE_SUBJECT_IDS: readonly SubjectId[] = ['philosophy', 'economics'];

function readFigures(chapterDirectory: string, failures: Failure[]): FigureSource[] {
  return listDirectory(path.join(chapterDirectory, 'figures')).flatMap((filePath) => {
    const svg = readTextFile(filePath, failures)?.trim();
    const markdownPath = `figures/${path.basename(filePath)}`;
    return svg === undefined ? [] : { filePath, markdownPath, svg };
  });
}

/** Returns the valid part of the chapter, or undefined when `chapter.yaml` is invalid. */
function readChapter(directory: string, failures: Failure[]): ChapterSource | undefined {
  const filePath = path.join(directory, 'chapter.yaml');
  const summaryPath = path.join(directory, 'summary.md');
  const header = readYamlFile(filePath, chapterHeaderSchema, failures);
  const files = {
    lessons: listDirectory(path.join(directory, 'lessons')).flatMap(
      (lessonPath) => readMarkdownFile(lessonPath, lessonHeaderSchema, failures) ?? [],
    ),
    summary: { filePath: summaryPath, body: readTextFile(summaryPath, failures)?.trim() ?? '' },
    exercises: readYamlList(path.join(directory, 'exercises.yaml'), exerciseSchema, failures),
    cards: readYamlList(path.join(directory, 'cards.yaml'), cardSchema, failures),
    figures: readFigures(directory, failures),
  };
  return header && { ...header, ...files, filePath };
}

/** Returns the valid part of the subject. A subject without a directory has no chapters. */
export function readSubject(
  subjectsDirectory: string,
  id: SubjectId,
  failures: Failure[],
): SubjectSource {
  const directory = path.join(subjectsDirectory, id);
  const filePath = path.join(directory, 'subject.yaml');
  const isBundled = !ONLINE_SUBJECT_IDS.includes(id);
  if (!existsSync(directory)) return { filePath, id, isBundled, chapters: [] };

  const header = readYamlFile(filePath, subjectHeaderSchema, failures);
  if (header && (header.id !== id || header.isBundled !== isBundled)) {
    failures.push({ filePath, message: `expected id: ${id} and isBundled: ${isBundled}` });
  }
  const chapters = listDirectory(directory)
    .filter((entryPath) => statSync(entryPath).isDirectory())
    .flatMap((chapterDirectory) => readChapter(chapterDirectory, failures) ?? []);
  return { filePath, id, isBundled, chapters };
}
