import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { SubjectForm } from '@/components/onboarding/SubjectForm';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import {
  convertToChoices,
  convertToSelection,
  type SubjectSelection,
} from '@/domain/onboarding/subjectChoices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { saveSubjectChoices, selectChosenSubjects } from '@/store/subjects/chosenSubjects';

export function SubjectChoiceScreen({
  navigation,
}: StackScreenProps<'SubjectChoice'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const dispatch = useAppDispatch();
  const chosenSubjects = useAppSelector(selectChosenSubjects);

  function saveSelection(selection: SubjectSelection): void {
    dispatch(saveSubjectChoices(convertToChoices(selection)));
    navigation.goBack();
  }

  return (
    <SubjectForm
      header={<ScreenHeader title={t('editTitle')} onBack={navigation.goBack} />}
      initialSelection={convertToSelection(chosenSubjects)}
      submitLabel={t('common:save')}
      onSubmit={saveSelection}
    >
      <Notice tone="success" icon={ShieldCheck} title={t('progressIsKept')} />
    </SubjectForm>
  );
}
