export type NoteEditorProps = {
  /** Read when the editor mounts. */
  initialHtml: string;
  onChange: (html: string) => void;
};
