import { z } from 'zod';

/** In JSON, `\beta`, `\frac`, `\times` or `\rho` with one backslash parses as a control character. */
const DAMAGED_COMMAND_PATTERN = /[\b\f\r\t](?=[a-z])/g;
/** Outside a formula, a line feed is a line break, not the start of `\neq`. */
const INLINE_FORMULA_PATTERN = /\\\(.*?\\\)/gs;

/** The sentence of a system prompt that asks for the app's `plain` text format. */
export const PLAIN_TEXT_RULE = String.raw`Scrie text simplu, fără Markdown. Scrie formulele în LaTeX, între \( și \), și dublează fiecare bară oblică inversă în JSON.`;

function escapeCharacter(character: string): string {
  return JSON.stringify(character).slice(1, -1);
}

function restoreTexCommands(text: string): string {
  return text
    .replace(DAMAGED_COMMAND_PATTERN, escapeCharacter)
    .replace(INLINE_FORMULA_PATTERN, (formula) => formula.replace(/\n(?=[a-z])/g, escapeCharacter));
}

/**
 * A text in a JSON reply. The length is checked after parsing: in the JSON Schema, a limit would
 * make the server cut the text.
 */
export function createReplyTextSchema(minLength: number, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .transform(restoreTexCommands)
    .pipe(z.string().trim().min(minLength).max(maxLength));
}
