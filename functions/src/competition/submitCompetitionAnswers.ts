import { ACCOUNT_DELETED_CODE } from '@/domain/account/accountContracts';
import {
  INVALID_NICKNAME_CODE,
  SUBMIT_COMPETITION_ANSWERS,
  UNKNOWN_OPTION_CODE,
  WEEK_CLOSED_CODE,
} from '@/domain/competition/competitionContracts';
import { getNicknameProblem } from '@/domain/competition/nickname';
import { countValidAnswers, createQuestion, scoreAnswers } from '@/domain/competition/quiz';
import { getCalendarWeek } from '@/domain/competition/weekCalendar';

import { getDeletedUsers } from '../account/deletedUsers';
import { defineCallable } from '../platform/defineCallable';
import { RefusalError, UnauthenticatedError } from '../platform/errors';
import { getEntries, getSubmissions } from './entries';
import { loadQuiz } from './loadQuiz';

export const submitCompetitionAnswers = defineCallable(
  SUBMIT_COMPETITION_ANSWERS,
  async ({ uid, input: { weekId, nickname, answers } }, { firestore, clock }) => {
    const submittedAt = clock.getNowMs();
    const openWeek = getCalendarWeek(submittedAt);
    const quiz = await loadQuiz(firestore, openWeek);
    const submissionRef = getSubmissions(firestore, uid).doc(weekId);

    return firestore.runTransaction(async (transaction) => {
      // Checked again in the transaction: no later cleanup finds an entry without its submission.
      const deletedUser = await transaction.get(getDeletedUsers(firestore).doc(uid));
      if (deletedUser.exists) throw new UnauthenticatedError(ACCOUNT_DELETED_CODE);

      // Before the week check, so that a retry after the week closes still gets its entry.
      const existingSubmission = (await transaction.get(submissionRef)).data();
      if (existingSubmission) return existingSubmission.entry;

      if (weekId !== openWeek.weekId) throw new RefusalError(WEEK_CLOSED_CODE);
      if (getNicknameProblem(nickname)) throw new RefusalError(INVALID_NICKNAME_CODE);
      if (countValidAnswers(quiz.map(createQuestion), answers) < Object.keys(answers).length) {
        throw new RefusalError(UNKNOWN_OPTION_CODE);
      }

      const entryRef = getEntries(firestore, weekId).doc();
      const score = scoreAnswers(quiz, answers);
      const entry = { entryId: entryRef.id, nickname, score, submittedAt };
      transaction.create(entryRef, entry).create(submissionRef, { entry, answers });
      return entry;
    });
  },
);
