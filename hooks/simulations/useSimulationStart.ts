import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type BackendFailureReason, getFailureReason } from '@/domain/backend/BackendError';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useAppDispatch } from '@/hooks/useStore';
import { startAttempt } from '@/store/simulations/fetchAttempts';

type SimulationStart = {
  startPaper: (paperId: string) => void;
  startingPaperId: string | undefined;
  failure: { paperId: string; reason: BackendFailureReason } | undefined;
  clearFailure: () => void;
};

/** Starts a paper and opens its runner, after sign-in if the student needs one. */
export function useSimulationStart(): SimulationStart {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const mutation = useMutation({
    mutationFn: (paperId: string) => dispatch(startAttempt(paperId, randomUUID())),
    onSuccess: (attemptId) => navigation.navigate('Simulation', { attemptId }),
  });
  const startPaper = useSignedInAction('start', (paperId: string) => {
    if (!mutation.isPending) mutation.mutate(paperId);
  });

  return {
    startPaper,
    startingPaperId: mutation.isPending ? mutation.variables : undefined,
    failure: mutation.isError
      ? { paperId: mutation.variables, reason: getFailureReason(mutation.error) }
      : undefined,
    clearFailure: mutation.reset,
  };
}
