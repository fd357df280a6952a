import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { MAX_PACK_TITLE_LENGTH } from '@/domain/records/packSchema';

import { useProblemText } from './useProblemText';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & {
  value: string;
  isErrorVisible: boolean;
};

export function PackTitleField({ isErrorVisible, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation('packs');
  const getProblemText = useProblemText(MAX_PACK_TITLE_LENGTH);
  return (
    <TextField
      label={t('titleForm.label')}
      placeholder={t('titleForm.placeholder')}
      returnKeyType="done"
      errorText={isErrorVisible ? getProblemText(fieldProps.value) : undefined}
      {...fieldProps}
    />
  );
}
