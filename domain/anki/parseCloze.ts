const OPENING_PATTERN = /\{\{c[\d,]+::/;
/** The capture group makes `split` return the delimiters too. */
const TOKEN_PATTERN = /(\{\{c[\d,]+::|::|\\[{}]|[{}])/;
const SIMPLE_DELETION_PATTERN = /\{\{c[\d,]+::((?:(?!::)[^])*?)(?:::([^]*?))?\}\}/g;

export type ClozeText = {
  /** Each deletion is replaced with its hint or an ellipsis, in brackets. */
  hiddenText: string;
  revealedText: string;
  /** False when every deletion is empty, as after its image was removed. */
  hasAnswer: boolean;
};

type Deletion = { answer: string; hint?: string; braceDepth: number };

function formatPlaceholder(hint: string | undefined): string {
  return `[${hint?.trim() || '…'}]`;
}

function appendToken(deletion: Deletion, token: string): void {
  if (token === '{') deletion.braceDepth += 1;
  if (token === '}' && deletion.braceDepth > 0) deletion.braceDepth -= 1;

  if (deletion.hint !== undefined) deletion.hint += token;
  else if (token === '::' && deletion.braceDepth === 0) deletion.hint = '';
  else deletion.answer += token;
}

/** Matches braces, so that `}}` in a formula stays there. Returns null for an unclosed deletion. */
function parseBalancedDeletions(text: string): ClozeText | null {
  const result = { hiddenText: '', revealedText: '', hasAnswer: false };
  const tokens = text.split(TOKEN_PATTERN).filter(Boolean);
  const openDeletions: Deletion[] = [];

  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index] ?? '';
    const deletion = openDeletions.at(-1);
    if (token.startsWith('{{')) {
      openDeletions.push({ answer: '', braceDepth: 0 });
    } else if (!deletion) {
      result.hiddenText += token;
      result.revealedText += token;
    } else if (token === '}' && tokens[index + 1] === '}' && deletion.braceDepth === 0) {
      index += 1;
      openDeletions.pop();
      const parent = openDeletions.at(-1);
      if (parent) {
        parent.answer += deletion.answer;
      } else {
        result.hiddenText += formatPlaceholder(deletion.hint);
        result.revealedText += deletion.answer;
        result.hasAnswer ||= deletion.answer.trim() !== '';
      }
    } else {
      appendToken(deletion, token);
    }
  }
  return openDeletions.length === 0 ? result : null;
}

/** Returns null when `text` has no cloze deletion such as `{{c1::answer::hint}}`. */
export function parseCloze(text: string): ClozeText | null {
  if (!OPENING_PATTERN.test(text) || !text.includes('}}')) return null;
  // With unbalanced braces, a deletion ends at the first `}}`.
  return (
    parseBalancedDeletions(text) ?? {
      hiddenText: text.replace(SIMPLE_DELETION_PATTERN, (_match, _answer, hint?: string) =>
        formatPlaceholder(hint),
      ),
      revealedText: text.replace(SIMPLE_DELETION_PATTERN, '$1'),
      hasAnswer: true,
    }
  );
}
