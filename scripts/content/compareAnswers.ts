import { exitWithUsage } from './commandArguments';
import { type Failure, reportFailures } from './failures';
import { compareWithKeys } from './secondSolve/compareWithKeys';
import { parseAnswers } from './secondSolve/parseAnswers';
import { listExerciseFiles } from './source/exerciseFiles';
import { readContent } from './source/readContent';
import { readTextFile } from './source/sourceFiles';

const answerFiles = process.argv.slice(2);
if (answerFiles.length === 0) exitWithUsage('Usage: npm run content:compare -- <answers file>...');

const answerFileFailures: Failure[] = [];
const answers = answerFiles.flatMap((filePath) => {
  const text = readTextFile(filePath, answerFileFailures) ?? '';
  return parseAnswers(text, filePath, answerFileFailures);
});
// Invalid content is left to content:check. An answer to an invalid item fails as an unknown id.
const { failures, totalsByGroup } = compareWithKeys(listExerciseFiles(readContent([])), answers);
reportFailures([...answerFileFailures, ...failures]);
console.table(totalsByGroup);
