import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { GRADIENTS } from '@/constants/theme';
import type { PackOutline } from '@/domain/flashcards/flashcardTypes';

export function PackIcon({ pack }: { pack: PackOutline }): ReactElement {
  if (pack.subjectId) return <SubjectIcon subjectId={pack.subjectId} />;
  if (pack.source === 'anki') return <IconTile icon={FileDown} gradient={GRADIENTS.blue} />;
  return <IconTile icon={Layers} />;
}
