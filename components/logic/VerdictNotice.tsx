import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { checkSyllogism } from '@/domain/logic/checkSyllogism';
import {
  buildSyllogism,
  findMoodName,
  formatSyllogismForm,
  type SyllogismForm,
} from '@/domain/logic/syllogism';

export function VerdictNotice({ form }: { form: SyllogismForm }): ReactElement {
  const { t } = useTranslation('logic');
  const { isValid, violatedRules } = checkSyllogism(form);
  const conclusionType = buildSyllogism(form).conclusion.type;
  const notation = formatSyllogismForm(form);

  if (isValid) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('syllogism.valid', { notation, name: findMoodName(form) })}
        message={t(`venn.shown.${conclusionType}`)}
      />
    );
  }
  const reasons = [
    ...violatedRules.map((rule) => t(`rules.${rule}.violation`)),
    t(`venn.notShown.${conclusionType}`),
  ];
  return (
    <Notice
      tone="error"
      icon={CircleX}
      title={t('syllogism.invalid', { notation })}
      message={reasons.join(' ')}
    />
  );
}
