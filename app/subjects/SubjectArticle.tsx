import type { ReactElement, ReactNode } from 'react';

import { MarkdownArticle } from '@/components/markdown/MarkdownArticle';
import { ContentFailure } from '@/components/subjects/ContentFailure';
import { Skeleton } from '@/components/ui/Skeleton';
import type { SubjectContent } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { useSubjectContent } from '@/hooks/subjects/useSubjectContent';

type Props = {
  subjectId: SubjectId;
  getSource: (content: SubjectContent) => string | undefined;
  footer?: ReactNode;
};

/** Loads a subject's content and shows one of its texts, or the loading or error state. */
export function SubjectArticle({ subjectId, getSource, footer }: Props): ReactElement {
  const { data: content, isPending, error, refetch } = useSubjectContent(subjectId);
  if (isPending) return <Skeleton layout="text" />;

  const source = content && getSource(content);
  if (!content || source === undefined) {
    return <ContentFailure error={error} onRetry={() => void refetch()} />;
  }

  return <MarkdownArticle source={source} figuresByPath={content.figuresByPath} footer={footer} />;
}
