import { useTranslation } from 'react-i18next';

import { findTextProblem } from '@/domain/flashcards/textValidation';

/** Returns a function that gives the error message of a required text, or undefined if valid. */
export function useProblemText(maxLength: number): (text: string) => string | undefined {
  const { t } = useTranslation('packs');
  return (text) => {
    const problem = findTextProblem(text, maxLength);
    return problem && t(`problems.${problem}`, { maxLength });
  };
}
