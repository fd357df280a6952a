import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { isValidPackTitle } from '@/domain/flashcards/textValidation';

import { PackTitleField } from './PackTitleField';

type Props = {
  isVisible: boolean;
  heading: string;
  submitLabel: string;
  savedTitle?: string;
  onSubmit: (title: string) => void;
  onClose: () => void;
};

/** Keeps an unsubmitted title while it is closed, so that a stray tap loses nothing. */
export function PackTitleSheet({
  isVisible,
  heading,
  submitLabel,
  savedTitle = '',
  onSubmit,
  onClose,
}: Props): ReactElement {
  const [draftTitle, setDraftTitle] = useState<string>();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const title = draftTitle ?? savedTitle;

  function submitTitle(): void {
    if (!isValidPackTitle(title)) return setIsErrorVisible(true);
    setDraftTitle(undefined);
    setIsErrorVisible(false);
    onClose();
    onSubmit(title.trim());
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={heading}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitTitle} />}
    >
      <PackTitleField
        autoFocus
        value={title}
        isErrorVisible={isErrorVisible}
        onChangeText={setDraftTitle}
        onSubmitEditing={submitTitle}
      />
    </Sheet>
  );
}
