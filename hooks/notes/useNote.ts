import { useEffect, useRef, useState } from 'react';

import { MAX_NOTE_HTML_LENGTH } from '@/domain/records/noteSchema';
import { convertHtmlToText } from '@/domain/text/convertHtmlToText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';

type NoteState = {
  savedHtml: string;
  /** Changes when a sync or a restored conflict copy replaces the note. Use it as the editor's key. */
  editorRevision: number;
  /** The editor holds more than can be saved. The last version within the limit stays stored. */
  isTooLong: boolean;
  saveHtml: (html: string) => void;
};

/** Requires the `notes` collection to be loaded. */
export function useNote(lessonId: string): NoteState {
  const dispatch = useAppDispatch();
  const savedHtml = useAppSelector((state) => selectRecord(state, 'notes', lessonId)?.html ?? '');
  const editorHtmlRef = useRef(savedHtml);
  const [editorRevision, setEditorRevision] = useState(0);
  const [isTooLong, setIsTooLong] = useState(false);

  useEffect(() => {
    if (savedHtml === editorHtmlRef.current) return;
    editorHtmlRef.current = savedHtml;
    setEditorRevision((revision) => revision + 1);
  }, [savedHtml]);

  function saveHtml(editorHtml: string): void {
    // An emptied editor still holds markup, which a merge would take for text.
    const html = convertHtmlToText(editorHtml) === '' ? '' : editorHtml;
    const isWithinLimit = html.length <= MAX_NOTE_HTML_LENGTH;
    setIsTooLong(!isWithinLimit);
    if (!isWithinLimit || html === editorHtmlRef.current) return;
    editorHtmlRef.current = html;
    dispatch(saveRecord('notes', { id: lessonId, html }));
  }

  return { savedHtml, editorRevision, isTooLong, saveHtml };
}
