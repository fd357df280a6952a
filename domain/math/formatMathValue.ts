import { formatExpression } from './formatExpression';
import type { Chain, Expression, MathValue, Quantity, RealSet, SetOperator } from './mathTypes';
import { listLinks } from './mathValue';

/** Labels that are valid TeX as typed. Others do not affect the value, and are left out. */
const PRINTABLE_LABEL_PATTERN = /^([a-z]{1,3})(?:_?(\d+)|_\(?(\w+)\)?)?('*(?:\([a-z\d, -]+\))?)$/i;

const SET_OPERATOR_TEX: Record<SetOperator, string> = {
  union: '\\cup',
  intersection: '\\cap',
  difference: '\\setminus',
};

const UNIT_SYMBOL_TEX: Record<string, string> = {
  '°': '{}^{\\circ}',
  '%': '\\%',
  '‰': '{}^{0}\\!/_{00}',
  $: '\\$',
  '*': '\\cdot ',
  ' ': '\\,',
  Ω: '\\Omega ',
  μ: '\\mu ',
};

/** Returns the TeX of a normalized unit, with the space that separates it from its value. */
export function formatUnit(unit: string): string {
  const tex = unit
    .replace(/\^(?:\((-?\d+)\)|(-?\d+))/g, '^{$1$2}')
    .replace(/[a-zăâîșț]+/gi, '\\text{$&}')
    .replace(/[°%‰$* Ωμ]/g, (symbol) => UNIT_SYMBOL_TEX[symbol] ?? symbol);
  return unit === '°' || unit === '%' ? tex : `\\;${tex}`;
}

function formatSigned(expression: Expression): string {
  const isInfinity = expression.type === 'constant' && expression.name === 'inf';
  return `${isInfinity ? '+' : ''}${formatExpression(expression)}`;
}

function formatQuantity({ expression, unit }: Quantity): string {
  return formatSigned(expression) + (unit ? formatUnit(unit) : '');
}

function formatLinks(chain: Chain): string {
  return listLinks(chain).map(formatQuantity).join(' = ');
}

function formatLabel(label = ''): string {
  const [, name, digitIndex, otherIndex, suffix] = PRINTABLE_LABEL_PATTERN.exec(label) ?? [];
  if (!name) return '';
  const index = digitIndex ?? otherIndex;
  return index ? `${name}_{${index.replace(/_/g, '')}}${suffix} = ` : `${name}${suffix} = `;
}

/** Separates with semicolons, so that the set {0; 5} cannot be mistaken for {0,5}. */
function formatList(items: string[], openingBracket: string, closingBracket: string): string {
  return `\\left${openingBracket}${items.join(';\\, ')}\\right${closingBracket}`;
}

function formatFiniteSet(items: string[]): string {
  return items.length === 0 ? '\\emptyset' : formatList(items, '\\{', '\\}');
}

function formatRealSet(set: RealSet): string {
  switch (set.type) {
    case 'reals':
      return '\\mathbb{R}';
    case 'points':
      return formatFiniteSet(set.points.map(formatExpression));
    case 'interval': {
      const bounds = [set.lower, set.upper].map(({ expression }) => formatSigned(expression));
      return formatList(bounds, set.lower.isClosed ? '[' : '(', set.upper.isClosed ? ']' : ')');
    }
    case 'operation':
      return [set.left, set.right]
        .map((operand) =>
          operand.type === 'operation' && operand.operator !== set.operator
            ? `\\left(${formatRealSet(operand)}\\right)`
            : formatRealSet(operand),
        )
        .join(` ${SET_OPERATOR_TEX[set.operator]} `);
  }
}

/** Returns the TeX of `value` in Romanian notation. */
export function formatMathValue(value: MathValue): string {
  switch (value.kind) {
    case 'number':
    case 'expression':
      return formatLabel(value.chain.label) + formatLinks(value.chain);
    case 'solutionSet':
      return formatFiniteSet(value.elements.map(formatLinks));
    case 'tuple':
      return formatList(value.elements.map(formatLinks), '(', ')');
    case 'interval':
      return formatRealSet(value.set);
    case 'matrix': {
      const rows = value.rows.map((row) => row.map(formatLinks).join(' & '));
      return `\\begin{pmatrix}${rows.join(' \\\\ ')}\\end{pmatrix}`;
    }
  }
}
