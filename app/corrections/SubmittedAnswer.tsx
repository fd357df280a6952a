import { memo, type ReactElement } from 'react';

import { AnswerCard } from '@/components/corrections/AnswerCard';
import type { Correction } from '@/domain/corrections/correctionSchemas';
import { usePhotoUris } from '@/hooks/corrections/usePhotoUris';

type Props = { uid: string; correction: Correction };

export const SubmittedAnswer = memo(function SubmittedAnswer({
  uid,
  correction,
}: Props): ReactElement {
  const photoUris = usePhotoUris(uid, correction.pageIds, 'server');
  return <AnswerCard answer={correction} photoUris={photoUris} />;
});
