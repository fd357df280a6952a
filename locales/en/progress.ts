export const progress = {
  title: 'Your progress',
  subtitle: 'Study days, pace and chapters',
  disclaimer: 'It shows only your work. It predicts no grade and compares you with nobody.',
  minutesPerDay: 'Minutes of study a day',
  stats: {
    studyDays_one: 'Study day',
    studyDays_other: 'Study days',
    streak_one: 'Day in a row',
    streak_other: 'Days in a row',
    solved_one: 'Solved',
    solved_other: 'Solved',
  },
  calendar: {
    weekdays: 'Mo Tu We Th Fr Sa Su',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    studyDay: '{{date}}: you studied',
    hint: 'A day is filled in after a lesson, an exercise, a card or a simulation.',
  },
  pace: {
    title: 'Your pace',
    covered: {
      title: 'You have covered the whole syllabus',
      message: 'From now on, the plan suggests revision.',
    },
    sufficient: {
      title: 'You finish the syllabus before the exam',
      message:
        'At {{chosenDuration}} a day, you have time for every remaining lesson and exercise.',
    },
    insufficient: {
      title: 'This pace does not cover the syllabus',
      message:
        'You chose {{chosenDuration}} a day. You need about {{requiredDuration}} a day until the exam.',
    },
    unreachable: {
      title: 'There is no time left for the whole syllabus',
      message: 'Every lesson counts. The plan starts with the chapters where you miss the most.',
    },
  },
  weak: {
    title: 'Worth practising',
    accuracy: 'Correct: {{correctCount}} of {{gradedCount}} attempted',
  },
  mastery: {
    title: 'Mastery by chapter',
    subject: 'Subject shown',
    solved: 'Correct exercises: {{correctCount}} of {{exerciseCount}}',
    notStarted: 'Not practised yet',
  },
};
