import { useContext, useState } from 'react';

import type { StructuredDraft } from '@/domain/exercises/structuredDraft';

import { SavedTextContext } from './SavedTextContext';

type ChangeHandler = (changes: Partial<StructuredDraft>) => void;

/** Holds the draft in the calling component, and reports each change to `onChange`. */
export function useDraft(
  initialDraft: StructuredDraft,
  onChange: ChangeHandler | undefined,
): { draft: StructuredDraft; changeDraft: ChangeHandler } {
  const savedText = useContext(SavedTextContext);
  const [draft, setDraft] = useState(initialDraft);
  // Without this, the next keystroke would overwrite text that arrived from another device.
  if (savedText && (savedText.text !== draft.text || savedText.finalAnswer !== draft.finalAnswer)) {
    setDraft({ ...draft, text: savedText.text, finalAnswer: savedText.finalAnswer });
  }

  function changeDraft(changes: Partial<StructuredDraft>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    onChange?.(changes);
  }

  return { draft, changeDraft };
}
