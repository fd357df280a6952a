import { CALLOUT_KINDS, isCalloutKind, type MarkdownNode } from '@/domain/markdown/markdownTypes';

import { checkCedillas, checkGlyphs } from './characterRules';
import { checkFormula } from './formulaRules';
import { getMarkdownNodes, getProse } from './markdownNodes';

const CODE_LANGUAGES = ['cpp', 'pseudocode', 'text'];
const UNBALANCED_DELIMITER_PATTERN = /(\$|\*\*).{0,30}/g;

function checkCalloutKind(node: MarkdownNode): string[] {
  if (node.type !== 'callout' || isCalloutKind(node.kind)) return [];
  return [`callout kind must be one of ${CALLOUT_KINDS.join(', ')}, received "${node.kind}"`];
}

function checkCodeLanguage(node: MarkdownNode): string[] {
  if (node.type !== 'codeBlock' || CODE_LANGUAGES.includes(node.language)) return [];
  return [`code language must be one of ${CODE_LANGUAGES.join(', ')}, received "${node.language}"`];
}

function checkHtml(node: MarkdownNode): string[] {
  return node.type === 'html' ? [`HTML is not supported, received ${node.text}`] : [];
}

function checkCaption(node: MarkdownNode): string[] {
  return node.type === 'figure' && node.caption === '' ? [`${node.path} has no caption`] : [];
}

/** A delimiter that the parser could not pair is left in the prose. */
function checkDelimiters(source: string): string[] {
  const prose = getProse(source.replaceAll('\\$', ''));
  return [...prose.matchAll(UNBALANCED_DELIMITER_PATTERN)]
    .slice(0, 1)
    .map(([excerpt, delimiter]) => `unbalanced ${delimiter} at "${excerpt}"`);
}

const NODE_RULES = [checkFormula, checkCalloutKind, checkCodeLanguage, checkHtml, checkCaption];

/** Checks that the app can show the Markdown `source` as written. */
export function checkMarkdown(source: string): string[] {
  return [
    ...checkCedillas(source),
    ...checkGlyphs(getProse(source)),
    ...checkDelimiters(source),
    ...NODE_RULES.flatMap((checkNode) => getMarkdownNodes(source).flatMap(checkNode)),
  ];
}
