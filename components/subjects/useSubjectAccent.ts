import { useTheme } from '@/components/ui/theme';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { SubjectId } from '@/domain/subjects/subjectIds';

/** Returns the shade of the subject's colour that a thin bar or ring needs in the current theme. */
export function useSubjectAccent(subjectId: SubjectId): string {
  const [lightColor, color] = SUBJECT_THEMES[subjectId].iconGradient;
  return useTheme().isDark ? lightColor : color;
}
