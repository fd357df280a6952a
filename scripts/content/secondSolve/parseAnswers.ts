import type { Failure } from '../failures';

const ANSWER_LINE_PATTERN = /^([a-z0-9-]+)\s*:(.*?)(?:\s#\s*(.*))?$/;

export type SolverAnswer = { filePath: string; itemId: string; value: string; comment?: string };

/** Parses `<id>: <answer> # <comment>` lines, and appends each other line to `failures`. */
export function parseAnswers(text: string, filePath: string, failures: Failure[]): SolverAnswer[] {
  return text.split('\n').flatMap((untrimmedLine, index) => {
    const line = untrimmedLine.trim();
    if (line === '' || line.startsWith('#')) return [];
    const [, itemId, value = '', comment] = ANSWER_LINE_PATTERN.exec(line) ?? [];
    if (itemId === undefined) {
      const message = `expected "<id>: <answer>", received "${line}"`;
      failures.push({ filePath, itemId: `line ${index + 1}`, message });
      return [];
    }
    return { filePath, itemId, value: value.trim(), comment };
  });
}
