import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';

import { useTheme } from '@/components/ui/theme';

import { EditorFrame } from './EditorFrame';
import { getEditorCss } from './getEditorCss';
import type { NoteEditorProps } from './noteEditorProps';

/** The same formats as `NoteEditor.web.tsx`: an editor drops any markup that it does not know. */
const FORMAT_BRIDGES = [
  BoldBridge,
  ItalicBridge,
  HeadingBridge,
  BulletListBridge,
  OrderedListBridge,
  ListItemBridge,
  HardBreakBridge,
  HistoryBridge,
];

type WebViewEditorProps = NoteEditorProps & { onProcessExit: () => void };

function WebViewEditor({ initialHtml, onChange, onProcessExit }: WebViewEditorProps): ReactElement {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [initialContent] = useState(initialHtml);

  const bridgeExtensions = useMemo(
    () => [
      // Android's WebView applies the system font size itself.
      CoreBridge.configureCSS(getEditorCss(colors, Platform.OS === 'ios' ? fontScale : 1)),
      PlaceholderBridge.configureExtension({ placeholder: t('placeholder') }),
      ...FORMAT_BRIDGES,
    ],
    [colors, fontScale, t],
  );
  const editor = useEditorBridge({
    bridgeExtensions,
    initialContent,
    theme: { webview: { backgroundColor: colors.surface } },
    onChange: () => void editor.getHTML().then(onChange),
  });
  const editorState = useBridgeState(editor);

  return (
    <EditorFrame
      formats={{
        bold: { isActive: editorState.isBoldActive, onToggle: editor.toggleBold },
        italic: { isActive: editorState.isItalicActive, onToggle: editor.toggleItalic },
        heading: {
          isActive: Boolean(editorState.headingLevel),
          onToggle: () => editor.toggleHeading(2),
        },
        bulletList: { isActive: editorState.isBulletListActive, onToggle: editor.toggleBulletList },
        orderedList: {
          isActive: editorState.isOrderedListActive,
          onToggle: editor.toggleOrderedList,
        },
      }}
      onUndo={editor.undo}
    >
      <RichText
        editor={editor}
        aria-label={t('editorLabel')}
        onContentProcessDidTerminate={onProcessExit}
        onRenderProcessGone={onProcessExit}
      />
    </EditorFrame>
  );
}

/**
 * Remounts the editor when the theme changes, because the page reads its CSS once, and when the
 * system ends the WebView's process, as it may in the background.
 */
export function NoteEditor(props: NoteEditorProps): ReactElement {
  const { isDark } = useTheme();
  const [exitCount, setExitCount] = useState(0);
  return (
    <WebViewEditor
      key={`${isDark}-${exitCount}`}
      {...props}
      onProcessExit={() => setExitCount(exitCount + 1)}
    />
  );
}
