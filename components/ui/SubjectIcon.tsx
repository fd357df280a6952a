import type { ReactElement } from 'react';

import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import { IconTile } from './IconTile';

export function SubjectIcon({
  subjectId,
  size,
}: {
  subjectId: SubjectId;
  size?: number;
}): ReactElement {
  const { icon, iconGradient } = SUBJECT_THEMES[subjectId];
  return <IconTile icon={icon} gradient={iconGradient} size={size} />;
}
