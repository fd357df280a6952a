import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';

import { checkSubjects } from './check/checkSubjects';
import { countContent } from './check/countContent';
import { getFormulaCachePath, loadFormulaCache, saveFormulaCache } from './check/formulaCache';
import { exitWithUsage, isSubjectId } from './commandArguments';
import { type Failure, reportFailures } from './failures';
import { SUBJECT_MINIMUMS } from './rules/subjectMinimums';
import { readSubject, SUBJECTS_DIRECTORY } from './source/readSubject';
import type { SubjectSource } from './source/sourceTypes';

const USAGE = `Usage: npm run content:check -- [subjectId]...\nSubjects: ${SUBJECT_IDS.join(', ')}`;

function printCounts(subjects: SubjectSource[]): void {
  const bundledChapters = subjects.flatMap(({ isBundled, chapters }) =>
    isBundled ? chapters : [],
  );
  console.table({
    ...Object.fromEntries(subjects.map(({ id, chapters }) => [id, countContent(chapters)])),
    'total bundled': countContent(bundledChapters),
  });
}

const requestedIds = process.argv.slice(2);
if (!requestedIds.every(isSubjectId)) exitWithUsage(USAGE);
const subjectIds = requestedIds.length > 0 ? [...new Set(requestedIds)] : SUBJECT_IDS;

const readFailures: Failure[] = [];
const subjects = subjectIds.map((id) => readSubject(SUBJECTS_DIRECTORY, id, readFailures));
printCounts(subjects);

const formulaCachePath = getFormulaCachePath();
loadFormulaCache(formulaCachePath);
reportFailures([...readFailures, ...checkSubjects(subjects, SUBJECT_MINIMUMS)]);
saveFormulaCache(formulaCachePath);
