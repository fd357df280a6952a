import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/app/account/FirstSyncGate';
import { OnboardingAccount } from '@/app/account/OnboardingAccount';
import { SubjectForm } from '@/components/onboarding/SubjectForm';
import { WelcomeCard } from '@/components/onboarding/WelcomeCard';
import { convertToChoices } from '@/domain/onboarding/subjectChoices';
import { useAppDispatch } from '@/hooks/useStore';
import { saveSubjectChoices } from '@/store/subjects/chosenSubjects';

/** `RootNavigator` replaces this screen with the tabs as soon as a subject is saved. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();

  return (
    <FirstSyncGate>
      <SubjectForm
        initialSelection={{ subjectIds: [], variants: [] }}
        submitLabel={t('start')}
        onSubmit={(selection) => dispatch(saveSubjectChoices(convertToChoices(selection)))}
      >
        <WelcomeCard />
        <OnboardingAccount />
      </SubjectForm>
    </FirstSyncGate>
  );
}
