import { findNextPaper, listExamPapers } from './examCalendar';

const SUBJECT_IDS = ['biology', 'mathematics', 'romanian'];

it.each([
  ['2027-01-08T09:00', 'romanian', 157],
  ['2027-06-14T23:59', 'romanian', 0],
  ['2027-06-15T00:00', 'mathematics', 0],
  ['2027-06-16T12:00', 'biology', 1],
])('at %s the next paper is %s, in %i days', (localTime, subjectId, daysLeft) => {
  const papers = listExamPapers(SUBJECT_IDS, Date.parse(localTime));

  expect(findNextPaper(papers)).toMatchObject({ subjectId, daysLeft });
});

it('finds no paper after the last one', () => {
  const papers = listExamPapers(SUBJECT_IDS, Date.parse('2027-06-18T00:00'));

  expect(findNextPaper(papers)).toBeUndefined();
});
