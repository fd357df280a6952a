import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithUsage, isSubjectId, parseOutputArguments } from './commandArguments';
import { type Failure, reportFailures, type SourceLocation } from './failures';
import { formatWorksheet } from './secondSolve/formatWorksheet';
import { readSubject, SUBJECTS_DIRECTORY } from './source/readSubject';

const USAGE =
  'Usage: npm run content:worksheet -- <subjectId or chapter directory>... --out <directory>';

function writeWorksheets(input: string, outputDirectory: string): void {
  const directory = path.resolve(isSubjectId(input) ? path.join(SUBJECTS_DIRECTORY, input) : input);
  const [subjectId = ''] = path.relative(SUBJECTS_DIRECTORY, directory).split(path.sep);
  if (!isSubjectId(subjectId) || !existsSync(directory)) {
    exitWithUsage(`${input} has no directory under ${SUBJECTS_DIRECTORY}\n${USAGE}`);
  }
  const isInDirectory = ({ filePath }: SourceLocation): boolean =>
    path.resolve(filePath).startsWith(directory + path.sep);

  const failures: Failure[] = [];
  const { chapters } = readSubject(SUBJECTS_DIRECTORY, subjectId, failures);
  const figures = chapters.flatMap((chapter) => chapter.figures);
  for (const chapter of chapters.filter(isInDirectory)) {
    const chapterName = path.basename(path.dirname(chapter.filePath));
    const worksheetPath = path.join(outputDirectory, `${subjectId}-${chapterName}.txt`);
    writeFileSync(worksheetPath, formatWorksheet(chapter, figures));
    console.log(worksheetPath);
  }
  reportFailures(failures.filter(isInDirectory));
}

const { inputs, outputDirectory } = parseOutputArguments(USAGE);
mkdirSync(outputDirectory, { recursive: true });
for (const input of inputs) writeWorksheets(input, outputDirectory);
