import { convertFieldHtml } from './convertFieldHtml';

const SOUND_PATTERN = /\[sound:[^\]]*\]/g;
const DISPLAY_FORMULA_PATTERN = /\[\$\$\]([^]*?)\[\/\$\$\]/g;
const INLINE_FORMULA_PATTERN = /\[\$\]([^]*?)\[\/\$\]/g;
const LATEX_BLOCK_PATTERN = /\[latex\]([^]*?)\[\/latex\]/gi;

/** The body of `[latex]` is in text mode, where dollar signs or an environment delimit formulas. */
function convertLatexBlock(_match: string, body: string): string {
  if (!body.includes('$') && body.includes('\\begin{')) return `\\[${body}\\]`;
  return body.replace(/\$\$([^$]+)\$\$/g, '\\[$1\\]').replace(/\$([^$]+)\$/g, '\\($1\\)');
}

/** Converts an Anki field to plain card text: no HTML or media, formulas in `\(…\)` and `\[…\]`. */
export function convertField(field: string): string {
  if (!field.includes('[')) return convertFieldHtml(field);
  return convertFieldHtml(
    field
      .replace(SOUND_PATTERN, '')
      .replace(DISPLAY_FORMULA_PATTERN, '\\[$1\\]')
      .replace(INLINE_FORMULA_PATTERN, '\\($1\\)')
      .replace(LATEX_BLOCK_PATTERN, convertLatexBlock),
  );
}
