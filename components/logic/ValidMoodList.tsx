import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { checkSyllogism } from '@/domain/logic/checkSyllogism';
import {
  buildSyllogism,
  FIGURES,
  findMoodName,
  formatSyllogismForm,
  listSyllogismForms,
  type SyllogismForm,
} from '@/domain/logic/syllogism';
import { buildVennSteps } from '@/domain/logic/vennDiagram';

const VALID_FORMS = listSyllogismForms().filter((form) => checkSyllogism(form).isValid);

function formatMoodLabel(form: SyllogismForm): string {
  const needsExistence = buildVennSteps(buildSyllogism(form)).some(
    ({ kind }) => kind === 'assumeExistence',
  );
  return `${formatSyllogismForm(form)} ${findMoodName(form)}${needsExistence ? '*' : ''}`;
}

type Props = { selectedForm: SyllogismForm; onSelect: (form: SyllogismForm) => void };

export function ValidMoodList({ selectedForm, onSelect }: Props): ReactElement {
  const { t } = useTranslation('logic');
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t('syllogism.existenceLegend')}
      </AppText>
      {FIGURES.map((figure) => (
        <Fragment key={figure}>
          <SectionHeader title={t('syllogism.figure', { figure })} />
          <ChipGroup
            layout="wrap"
            accessibilityLabel={t('syllogism.figure', { figure })}
            options={VALID_FORMS.filter((form) => form.figure === figure).map((form) => ({
              value: form.mood,
              label: formatMoodLabel(form),
            }))}
            selectedValue={selectedForm.figure === figure ? selectedForm.mood : undefined}
            onSelect={(mood) => onSelect({ figure, mood })}
          />
        </Fragment>
      ))}
    </>
  );
}
