import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithUsage, parseOutputArguments } from './commandArguments';
import { formatWorksheet } from './secondSolve/formatWorksheet';
import { type ExerciseFile, listExerciseFiles } from './source/exerciseFiles';
import { readContent } from './source/readContent';

const USAGE = 'Usage: npm run content:worksheet -- <group or path>... --out <directory>';

function isSelected({ groupName, filePath }: ExerciseFile, input: string): boolean {
  return groupName === input || path.resolve(filePath).startsWith(path.resolve(input));
}

/** Maps `content/subjects/logic/01-terms/exercises.yaml` to `logic-01-terms.txt`. */
function getWorksheetName({ groupName, filePath }: ExerciseFile): string {
  const { dir: directory, name } = path.parse(filePath);
  return `${groupName}-${name === 'exercises' ? path.basename(directory) : name}.txt`;
}

const { inputs, outputDirectory } = parseOutputArguments(USAGE);
// Invalid content is left to content:check.
const exerciseFiles = listExerciseFiles(readContent([]));
mkdirSync(outputDirectory, { recursive: true });

for (const input of inputs) {
  const selectedFiles = exerciseFiles.filter((file) => isSelected(file, input));
  if (selectedFiles.length === 0) exitWithUsage(`${input} has no exercises\n${USAGE}`);
  for (const file of selectedFiles) {
    const worksheetPath = path.join(outputDirectory, getWorksheetName(file));
    writeFileSync(worksheetPath, formatWorksheet(file));
    console.log(worksheetPath);
  }
}
