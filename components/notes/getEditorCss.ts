import { type Colors, FONT_FAMILIES, SPACING, TYPOGRAPHY } from '@/constants/theme';

/** A phone's WebView cannot use the app's fonts, and falls back to the system font. */
export function getEditorCss(colors: Colors, fontScale = 1): string {
  return `
    .ProseMirror {
      box-sizing: border-box; min-height: 100%; padding: ${SPACING.lg}px; outline: none;
      color: ${colors.textPrimary}; caret-color: ${colors.primaryText};
      font: ${TYPOGRAPHY.reading.fontSize * fontScale}px/1.6 ${FONT_FAMILIES.regular}, system-ui, sans-serif;
    }
    .ProseMirror :is(p, ul, ol, h1, h2, h3) { margin: 0 0 ${SPACING.xs}px; }
    .ProseMirror :is(h1, h2, h3) { font-size: 1.25em; }
    .ProseMirror :is(ul, ol) { padding-left: ${SPACING.xl}px; }
    .ProseMirror .is-editor-empty:first-child::before {
      content: attr(data-placeholder); color: ${colors.textSecondary};
      float: left; height: 0; pointer-events: none;
    }`;
}
