import { Placeholder } from '@tiptap/extensions';
import { type ChainedCommands, EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/components/ui/theme';

import { EditorFrame } from './EditorFrame';
import { getEditorCss } from './getEditorCss';
import type { NoteEditorProps } from './noteEditorProps';

/** The same formats as `NoteEditor.tsx`: an editor drops any markup that it does not know. */
const FORMAT_EXTENSIONS = StarterKit.configure({
  blockquote: false,
  code: false,
  codeBlock: false,
  horizontalRule: false,
  link: false,
  strike: false,
  underline: false,
});

const CONTENT_STYLE = { flex: 1, minHeight: 0, overflowY: 'auto' } as const;

export function NoteEditor({ initialHtml, onChange }: NoteEditorProps): ReactElement {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const editor = useEditor({
    extensions: [FORMAT_EXTENSIONS, Placeholder.configure({ placeholder: t('placeholder') })],
    content: initialHtml,
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': t('editorLabel') },
    },
    shouldRerenderOnTransaction: true,
    onUpdate: (update) => onChange(update.editor.getHTML()),
  });
  const startCommand = (): ChainedCommands => editor.chain().focus();

  return (
    <EditorFrame
      formats={{
        bold: {
          isActive: editor.isActive('bold'),
          onToggle: () => startCommand().toggleBold().run(),
        },
        italic: {
          isActive: editor.isActive('italic'),
          onToggle: () => startCommand().toggleItalic().run(),
        },
        heading: {
          isActive: editor.isActive('heading'),
          onToggle: () => startCommand().toggleHeading({ level: 2 }).run(),
        },
        bulletList: {
          isActive: editor.isActive('bulletList'),
          onToggle: () => startCommand().toggleBulletList().run(),
        },
        orderedList: {
          isActive: editor.isActive('orderedList'),
          onToggle: () => startCommand().toggleOrderedList().run(),
        },
      }}
      onUndo={() => startCommand().undo().run()}
    >
      <style>{getEditorCss(colors)}</style>
      <EditorContent editor={editor} style={CONTENT_STYLE} />
    </EditorFrame>
  );
}
