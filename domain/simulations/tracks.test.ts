import { listStudentTracks } from './tracks';

it.each<[Parameters<typeof listStudentTracks>[0][number], string[]]>([
  [{ id: 'romanian', syllabusVariants: ['uman'] }, ['ro']],
  [{ id: 'mathematics', syllabusVariants: ['m2'] }, ['m2']],
  [{ id: 'mathematics', syllabusVariants: [] }, ['m1', 'm2']],
  [{ id: 'biology', syllabusVariants: [] }, []],
])('maps the subject %j to the tracks %j', (subject, expectedTracks) => {
  expect(listStudentTracks([subject])).toEqual(expectedTracks);
});
