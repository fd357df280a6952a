// prettier-ignore
const SYMBOLS_BY_COMMAND = new Map(Object.entries({
  alpha: 'α', beta: 'β', gamma: 'γ', delta: 'δ', Delta: 'Δ', varepsilon: 'ε', eta: 'η', theta: 'θ',
  lambda: 'λ', mu: 'μ', nu: 'ν', pi: 'π', rho: 'ρ', sigma: 'σ', varphi: 'φ', omega: 'ω', Omega: 'Ω',
  cdot: '·', times: '×', pm: '±', circ: '∘', sqrt: '√', sum: '∑', int: '∫', infty: '∞',
  le: '≤', leq: '≤', ge: '≥', geq: '≥', ne: '≠', neq: '≠', lt: '<', gt: '>', approx: '≈', equiv: '≡',
  in: '∈', notin: '∉', subset: '⊂', subseteq: '⊆', cup: '∪', cap: '∩', setminus: '∖',
  emptyset: '∅', varnothing: '∅', forall: '∀', exists: '∃', neg: '¬', land: '∧', lor: '∨',
  to: '→', rightarrow: '→', xrightarrow: '→', leftarrow: '←', leftrightarrow: '↔',
  Rightarrow: '⇒', Leftrightarrow: '⇔', iff: '⇔', rightleftharpoons: '⇌',
  perp: '⊥', parallel: '∥', sphericalangle: '∢', lvert: '|', rvert: '|', mid: '|',
  ldots: '…', dots: '…', cdots: '…', quad: ' ', qquad: ' ',
  ',': ' ', ';': ' ', '!': '', '\\': '; ',
}));

const FORMATTING_COMMAND =
  /\\(?:(?:begin|end)\{[a-zA-Z*]+\}|(?:math[a-z]+|text[a-z]*|operatorname|displaystyle|limits|left|right|[bB]igg?[lr]?)(?![a-zA-Z]))/g;
/** A braced argument with at most one nested level of braces. */
const ARGUMENT = String.raw`\{((?:[^{}]|\{[^{}]*\})*)\}`;
const FRACTION = new RegExp(String.raw`\\[dt]?frac${ARGUMENT}${ARGUMENT}`, 'g');
const ROOT_OR_POWER = new RegExp(String.raw`(\\sqrt|\^)${ARGUMENT}`, 'g');
const COMMAND_OR_GROUPING = /\\([a-zA-Z]+|.)|[{}&]/g;

function formatOperand(tex: string): string {
  const text = linearizeOperators(tex);
  return /^\\?[a-zA-Z]$|^\\[a-zA-Z]+$|^\d+$/.test(text) ? text : `(${text})`;
}

function linearizeOperators(tex: string): string {
  return tex
    .replace(FRACTION, (_match, numerator, denominator) => {
      return `{${formatOperand(numerator)}/${formatOperand(denominator)}}`;
    })
    .replace(ROOT_OR_POWER, (_match, operator, operand) => {
      return `{${operator}}{${formatOperand(operand)}}`;
    });
}

/** Returns `tex` in linear notation for screen readers: `\frac{a+1}{2}` becomes `(a+1)/2`. */
export function getFormulaText(tex: string): string {
  return linearizeOperators(tex.replace(FORMATTING_COMMAND, '{}'))
    .replace(COMMAND_OR_GROUPING, (_match, command: string = '') => {
      const name = command.length > 1 ? ` ${command} ` : command;
      return SYMBOLS_BY_COMMAND.get(command) ?? name;
    })
    .replaceAll('^∘', '°')
    .replace(/\s+/g, ' ')
    .trim();
}
