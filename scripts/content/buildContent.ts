import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';

import { writeGeneratedContent } from './build/writeGeneratedContent';
import { type Failure, reportFailures } from './failures';
import { readSubject, SUBJECTS_DIRECTORY } from './source/readSubject';

const OUTPUT_DIRECTORY = 'generated/content';

const failures: Failure[] = [];
const subjects = SUBJECT_IDS.map((id) => readSubject(SUBJECTS_DIRECTORY, id, failures));
writeGeneratedContent(subjects, OUTPUT_DIRECTORY);
reportFailures(failures);
