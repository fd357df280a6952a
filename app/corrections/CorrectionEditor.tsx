import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerCard } from '@/components/corrections/AnswerCard';
import { BlankAnswerState } from '@/components/corrections/BlankAnswerState';
import { FailureNotice } from '@/components/corrections/FailureNotice';
import { PhotoSources } from '@/components/corrections/PhotoSources';
import { QuestionActions } from '@/components/exercises/QuestionActions';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findSubmissionProblem } from '@/domain/corrections/correctionDraft';
import type { RequestFailure } from '@/domain/corrections/requestFailure';
import type { CorrectionDraft } from '@/domain/records/correctionDraftSchemas';
import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';
import { useGoBack } from '@/hooks/account/useGoBack';
import { usePhotoPicker } from '@/hooks/corrections/usePhotoPicker';

import { DraftPages } from './DraftPages';

type Props = {
  uid: string;
  draft: CorrectionDraft;
  failure: RequestFailure | undefined;
  onSubmit: () => void;
};

/** An answer before it is graded: the typed text, and the photos with their transcripts. */
export function CorrectionEditor({ uid, draft, failure, onSubmit }: Props): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const goBack = useGoBack();
  const picker = usePhotoPicker(draft);
  const { typedText, finalAnswer, pages, simulationAttemptId } = draft;
  const hasTypedText = typedText.trim() !== '';
  const problem = findSubmissionProblem(draft);
  const isBlank = !hasTypedText && pages.length === 0;

  const footer = (
    <>
      {failure && (
        <FailureNotice
          title={t(failure === 'offline' ? 'common:availableOnline' : 'editor.failure')}
          failure={failure}
        />
      )}
      <QuestionActions
        hint={
          problem && !isBlank
            ? t(`editor.problems.${problem}`, { maxLength: MAX_ANSWER_LENGTH })
            : undefined
        }
      >
        <Button
          label={t(failure ? 'common:retry' : 'submit')}
          isDisabled={problem !== undefined || picker.isBusy}
          onPress={onSubmit}
        />
      </QuestionActions>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('editor.subtitle')} onBack={goBack} />}
      footer={footer}
    >
      {isBlank && <BlankAnswerState problem={picker.problem} />}
      {hasTypedText && <AnswerCard answer={{ answerText: typedText, finalAnswer }} />}
      <DraftPages uid={uid} draft={draft} />
      {(simulationAttemptId === null || !hasTypedText) && (
        <PhotoSources
          pageCount={pages.length}
          isBusy={picker.isBusy}
          problem={picker.problem}
          hasProblemNotice={!isBlank}
          onPick={picker.pickPhotos}
          onOpenSettings={openSettings}
        />
      )}
    </Screen>
  );
}
