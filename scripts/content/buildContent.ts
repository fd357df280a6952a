import { formatDataModule } from './build/formatDataModule';
import { writeGeneratedContent } from './build/writeGeneratedContent';
import { writeGeneratedFiles } from './build/writeGeneratedFiles';
import { compileCorrectionTasks } from './corrections/compileCorrectionTasks';
import { type Failure, reportFailures } from './failures';
import { compilePaper, compileSummary } from './simulations/compilePapers';
import { indexLessons } from './source/lessonIndex';
import { readContent } from './source/readContent';
import { compileWorkFiles } from './works/compileWorks';

const failures: Failure[] = [];
const { subjects, works, papers, quizzes } = readContent(failures);
const lessonIndex = indexLessons(subjects);

writeGeneratedContent(subjects, 'generated/content');
writeGeneratedFiles('generated/works', compileWorkFiles(works));
writeGeneratedFiles(
  'generated/content',
  formatDataModule({
    name: 'simulationCatalogue',
    exportName: 'SIMULATION_CATALOGUE',
    type: "readonly import('@/domain/simulations/paper').SimulationSummary[]",
    value: papers.map(compileSummary),
  }),
);

// These hold answer keys. `export:check` fails if the app bundles anything from this directory.
writeGeneratedFiles('generated/server', {
  ...formatDataModule({
    name: 'papers',
    exportName: 'PAPERS',
    type: "readonly import('@/domain/simulations/paper').Paper[]",
    value: papers.map((paper) => compilePaper(paper, lessonIndex)),
  }),
  ...formatDataModule({
    name: 'correctionTasks',
    exportName: 'CORRECTION_TASKS',
    type: "readonly import('@/domain/corrections/correctionTask').CorrectionTask[]",
    value: compileCorrectionTasks(subjects, works),
  }),
  ...formatDataModule({
    name: 'competitionQuizzes',
    exportName: 'COMPETITION_QUIZZES',
    type: "readonly import('@/domain/exercises/exerciseSchema').MultipleChoiceExercise[][]",
    value: quizzes.map(({ items }) => items),
  }),
});
reportFailures(failures);
