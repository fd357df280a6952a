import { PAPERS } from '@/generated/server/papers';
import { buildAnswer, buildAssessment, gradeAnswers } from '@/test/simulationFixtures';

import { applyAssessment } from './attemptTransitions';
import { listPaperItems } from './paper';
import { listOpenItems } from './scorePaper';

describe.each(PAPERS)('the paper $id', (paper) => {
  it('scores 100 for the model answers with full self-assessment', () => {
    const answers = listPaperItems(paper.sections).map((item) =>
      buildAnswer(item, { text: item.modelAnswer, finalAnswer: item.finalAnswer?.value ?? '' }),
    );
    let snapshot = gradeAnswers(paper, answers);
    const writtenItems = listOpenItems(paper.sections, snapshot.itemResults).filter(
      ({ finalAnswer }) => !finalAnswer,
    );

    for (const item of writtenItems) {
      const fullPoints = item.rubric.map(({ maxPoints }) => maxPoints);
      snapshot = applyAssessment(snapshot, paper.sections, buildAssessment(item, fullPoints));
    }

    expect(snapshot.attempt).toMatchObject({ scaleScore: 100, openPoints: 0 });
  });

  it('scores 10 when blank', () => {
    expect(gradeAnswers(paper, []).attempt).toMatchObject({ scaleScore: 10, openPoints: 0 });
  });
});
