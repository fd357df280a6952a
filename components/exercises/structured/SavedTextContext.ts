import { createContext } from 'react';

import type { StructuredDraft } from '@/domain/exercises/structuredDraft';

type SavedText = Pick<StructuredDraft, 'text' | 'finalAnswer'>;

/**
 * The stored text of the draft, which sync can change while the exercise is open. As a prop, it
 * would render the whole screen on each keystroke.
 */
export const SavedTextContext = createContext<SavedText | undefined>(undefined);
