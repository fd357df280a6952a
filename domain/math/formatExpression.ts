import { hasOperator } from './expressionTree';
import type { BinaryExpression, ConstantName, Expression, UnaryExpression } from './mathTypes';

const CONSTANT_TEX: Record<ConstantName, string> = { pi: '\\pi', e: 'e', i: 'i', inf: '\\infty' };
/** A function whose argument has no brackets, at the end of a factor. */
const OPEN_ARGUMENT_PATTERN = /\\(?:operatorname\{\w+\}|log_\{.*\}) [\w\\{},]+$/;

function formatBracketed(expression: Expression): string {
  return `\\left(${formatExpression(expression)}\\right)`;
}

/** Formats the operand of a power, a postfix operator or a function. */
function formatAtom(expression: Expression): string {
  const isAtom = !('operator' in expression) || hasOperator(expression, 'abs');
  return isAtom ? formatExpression(expression) : formatBracketed(expression);
}

function formatFactor(expression: Expression): string {
  return hasOperator(expression, 'add', 'subtract')
    ? formatBracketed(expression)
    : formatExpression(expression);
}

/** Formats an operand that follows an operator, where a leading minus needs brackets. */
function formatRightOperand(expression: Expression): string {
  const tex = formatFactor(expression);
  return tex.startsWith('-') ? `\\left(${tex}\\right)` : tex;
}

function formatUnary({ operator, operand }: UnaryExpression): string {
  switch (operator) {
    case 'unaryMinus':
      return `-${formatRightOperand(operand)}`;
    case 'sqrt':
      return `\\sqrt{${formatExpression(operand)}}`;
    case 'abs':
      return `\\left\\lvert ${formatExpression(operand)}\\right\\rvert`;
    case 'exp':
      return `e^{${formatExpression(operand)}}`;
    case 'factorial':
      return `${formatAtom(operand)}!`;
    case 'degrees':
      return `${formatAtom(operand)}^{\\circ}`;
    case 'percent':
      return `${formatAtom(operand)}\\%`;
    default:
      return `\\operatorname{${operator}} ${formatAtom(operand)}`;
  }
}

function formatProduct(left: Expression, right: Expression): string {
  const leftTex = formatFactor(left);
  const rightTex = formatRightOperand(right);
  const needsDot = /^(?:\d|\\frac|\\sqrt\[)/.test(rightTex) || OPEN_ARGUMENT_PATTERN.test(leftTex);
  return `${leftTex}${needsDot ? ' \\cdot ' : ' '}${rightTex}`;
}

function formatBinary({ operator, left, right }: BinaryExpression): string {
  switch (operator) {
    case 'add':
      return `${formatExpression(left)} + ${formatRightOperand(right)}`;
    case 'subtract':
      return `${formatExpression(left)} - ${formatRightOperand(right)}`;
    case 'multiply':
      return formatProduct(left, right);
    case 'divide':
      return left.type === 'unary' && left.operator === 'unaryMinus'
        ? `-\\frac{${formatExpression(left.operand)}}{${formatExpression(right)}}`
        : `\\frac{${formatExpression(left)}}{${formatExpression(right)}}`;
    case 'pow':
      return `${formatAtom(left)}^{${formatExpression(right)}}`;
    case 'root':
      return `\\sqrt[{${formatExpression(left)}}]{${formatExpression(right)}}`;
    case 'log':
      return `\\log_{${formatExpression(left)}} ${formatAtom(right)}`;
  }
}

/** Returns the TeX of `expression` in Romanian notation: a decimal comma, tg and ctg. */
export function formatExpression(expression: Expression): string {
  switch (expression.type) {
    case 'number':
      return expression.literal.replace(/^\./, '0.').replace('.', '{,}');
    case 'constant':
      return CONSTANT_TEX[expression.name];
    case 'variable':
      return expression.name.replace(/_(\d+)/, '_{$1}');
    case 'unary':
      return formatUnary(expression);
    case 'binary':
      return formatBinary(expression);
  }
}
