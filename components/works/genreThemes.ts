import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Drama from 'lucide-react-native/icons/drama';
import Feather from 'lucide-react-native/icons/feather';
import Scale from 'lucide-react-native/icons/scale';

import { type Gradient, GRADIENTS } from '@/constants/theme';
import type { WorkOutline } from '@/domain/works/workSchema';

type GenreTheme = { icon: LucideIcon; gradient: Gradient };

export const GENRE_THEMES: Record<WorkOutline['genre'], GenreTheme> = {
  poetry: { icon: Feather, gradient: GRADIENTS.violet },
  prose: { icon: BookOpen, gradient: GRADIENTS.rose },
  drama: { icon: Drama, gradient: GRADIENTS.amber },
  criticism: { icon: Scale, gradient: GRADIENTS.blue },
};
