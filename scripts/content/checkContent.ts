import { addLinkedSubjects, checkLinkedContent } from './check/checkLinkedContent';
import { checkSubject } from './check/checkSubject';
import { checkUniqueness } from './check/checkUniqueness';
import { countContent } from './check/countContent';
import { getFormulaCachePath, loadFormulaCache, saveFormulaCache } from './check/formulaCache';
import { exitWithUsage } from './commandArguments';
import { type Failure, reportFailures } from './failures';
import { SUBJECT_MINIMUMS } from './rules/subjectMinimums';
import {
  CONTENT_GROUPS,
  type ContentSource,
  isContentGroup,
  readContent,
} from './source/readContent';

const USAGE = `Usage: npm run content:check -- [group]...\nGroups: ${CONTENT_GROUPS.join(', ')}`;

function printCounts({ subjects, works, papers, quizzes }: ContentSource): void {
  const bundledChapters = subjects.flatMap(({ isBundled, chapters }) =>
    isBundled ? chapters : [],
  );
  console.table({
    ...Object.fromEntries(subjects.map(({ id, chapters }) => [id, countContent(chapters)])),
    'total bundled': countContent(bundledChapters),
  });
  console.log(
    `Works: ${works.length}, papers: ${papers.length}, weekly quizzes: ${quizzes.length}`,
  );
}

const requestedGroups = process.argv.slice(2);
if (!requestedGroups.every(isContentGroup)) exitWithUsage(USAGE);
const groups = requestedGroups.length > 0 ? addLinkedSubjects(requestedGroups) : CONTENT_GROUPS;

const failures: Failure[] = [];
const content = readContent(failures, groups);
printCounts(content);

const formulaCachePath = getFormulaCachePath();
loadFormulaCache(formulaCachePath);
failures.push(
  ...content.subjects.flatMap((subject) => checkSubject(subject, SUBJECT_MINIMUMS)),
  ...checkLinkedContent(content, groups),
  ...checkUniqueness(content),
);
saveFormulaCache(formulaCachePath);
reportFailures(failures);
