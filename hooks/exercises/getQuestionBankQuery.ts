import type { UseQueryOptions } from '@tanstack/react-query';

import type { QuestionBank } from '@/services/content/questionBanks';

export function getQuestionBankQuery<Question>(
  bank: QuestionBank<Question>,
): UseQueryOptions<Question[]> {
  return {
    queryKey: ['questionBank', bank.id],
    queryFn: bank.loadQuestions,
    staleTime: Infinity,
    retry: false,
  };
}
