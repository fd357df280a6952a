import { getFormulaText } from '@/domain/markdown/getFormulaText';

/** A TeX argument without nested braces: a group, a command or one character. */
const ARGUMENT = String.raw`\s*(\{[^{}]*\}|\\[a-zA-Z]+|[a-zA-Z\d])`;
const FRACTION_PATTERN = new RegExp(String.raw`\\[dt]?frac${ARGUMENT}${ARGUMENT}`, 'g');
const ROOT_PATTERN = new RegExp(String.raw`\\sqrt(?:\[([^\]]+)\])?${ARGUMENT}`, 'g');
const POWER_PATTERN = /\^(\{(?!\\circ)[^{}]*\})/g;
const LOGARITHM_BASE_PATTERN = new RegExp(String.raw`\\log_${ARGUMENT}`, 'g');
const TEXT_GROUP_PATTERN = /\\(?:operatorname|mathrm|text)\{([^{}]*)\}/g;
const MATRIX_PATTERN = /\\begin\{pmatrix\}(.*?)\\end\{pmatrix\}/gs;

function formatOperand(argument: string): string {
  const text = argument.replace(/[{}]/g, '').trim();
  return /^(?:\d+|[a-z])$/i.test(text) ? text : `(${text})`;
}

function formatMatrix(body: string): string {
  const rows = body.split('\\\\').map((row) => `[${row.split('&').join(', ')}]`);
  return `[${rows.join(', ')}]`;
}

/** Rewrites the innermost commands first, until none is left. */
function convertCommands(tex: string): string {
  const converted = tex
    .replace(POWER_PATTERN, (_match, exponent) => `^${formatOperand(exponent)} `)
    .replace(LOGARITHM_BASE_PATTERN, (_match, base) => ` log_${formatOperand(base)} `)
    .replace(ROOT_PATTERN, (_match, degree, radicand) =>
      degree ? `(${formatOperand(radicand)}^(1/${degree}))` : `√${formatOperand(radicand)} `,
    )
    .replace(FRACTION_PATTERN, (_match, numerator, denominator) => {
      return `(${formatOperand(numerator)}/${formatOperand(denominator)})`;
    });
  return converted === tex ? tex : convertCommands(converted);
}

/** Returns what a student would type to copy the formula `tex`. */
export function convertTexToInput(tex: string): string {
  const flatTex = tex
    .replaceAll('{,}', ',')
    .replaceAll('\\div', ':')
    .replace(TEXT_GROUP_PATTERN, ' $1 ')
    .replace(MATRIX_PATTERN, (_match, body) => formatMatrix(body));
  return getFormulaText(convertCommands(flatTex));
}
