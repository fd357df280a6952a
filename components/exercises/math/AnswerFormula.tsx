import type { ReactElement } from 'react';

import { Markdown } from '@/components/markdown/Markdown';

export function AnswerFormula({ tex }: { tex: string }): ReactElement {
  return <Markdown textFormat="plain" source={`\\(\\displaystyle ${tex}\\)`} />;
}
