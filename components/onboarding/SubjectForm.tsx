import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isGroupComplete, type SubjectSelection } from '@/domain/onboarding/subjectChoices';
import { SUBJECT_IDS } from '@/domain/subjects/subjectIds';
import { getVariantGroups } from '@/domain/subjects/syllabusVariants';

import { SubjectPicker } from './SubjectPicker';
import { VariantPicker } from './VariantPicker';

type Props = {
  initialSelection: SubjectSelection;
  submitLabel: string;
  onSubmit: (selection: SubjectSelection) => void;
  /** The first step's fixed header. */
  header?: ReactNode;
  /** The first step's content above the subjects. */
  children?: ReactNode;
};

/** Two steps: the subjects, then the syllabus variants of those subjects that have any. */
export function SubjectForm({
  initialSelection,
  submitLabel,
  onSubmit,
  header,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [selection, setSelection] = useState(initialSelection);
  const [step, setStep] = useState<'subjects' | 'variants'>('subjects');
  const subjectIds = SUBJECT_IDS.filter((id) => selection.subjectIds.includes(id));
  const groups = subjectIds.flatMap(getVariantGroups);

  useEffect(() => {
    if (step === 'subjects' || process.env.EXPO_OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('subjects');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  if (step === 'subjects') {
    const subjectNames = subjectIds.map((id) => t(`common:subjects.${id}`)).join(', ');
    const footer = (
      <FormFooter
        hint={subjectIds.length === 0 ? t('chooseOne') : subjectNames}
        label={groups.length > 0 ? t('common:continue') : submitLabel}
        isDisabled={subjectIds.length === 0}
        onPress={() => (groups.length > 0 ? setStep('variants') : onSubmit(selection))}
      />
    );
    return (
      <Screen key={step} header={header} footer={footer}>
        {children}
        <SubjectPicker selection={selection} onChange={setSelection} />
      </Screen>
    );
  }

  const incompleteGroup = groups.find((group) => !isGroupComplete(selection, group));
  return (
    <Screen
      key={step}
      header={
        <ScreenHeader
          title={t('variantsTitle')}
          subtitle={t('variantsSubtitle')}
          onBack={() => setStep('subjects')}
        />
      }
      footer={
        <FormFooter
          hint={
            incompleteGroup &&
            `${t(`common:subjects.${incompleteGroup.subjectId}`)}: ${t(`groups.${incompleteGroup.id}`)}`
          }
          label={submitLabel}
          isDisabled={incompleteGroup !== undefined}
          onPress={() => onSubmit(selection)}
        />
      }
    >
      {groups.map((group) => (
        <VariantPicker key={group.id} group={group} selection={selection} onChange={setSelection} />
      ))}
    </Screen>
  );
}

type FooterProps = {
  hint: string | undefined;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
};

function FormFooter({ hint, ...buttonProps }: FooterProps): ReactElement {
  return (
    <>
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {hint}
        </AppText>
      )}
      <Button {...buttonProps} />
    </>
  );
}
