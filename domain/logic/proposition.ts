export const PROPOSITION_TYPES = ['A', 'E', 'I', 'O'] as const;

export type PropositionType = (typeof PROPOSITION_TYPES)[number];

/** `symbol` is the term's letter, such as `S`. */
export type Term = { symbol: string; isNegated: boolean };

export type Proposition = { type: PropositionType; subject: Term; predicate: Term };

export function createProposition(
  subjectSymbol: string,
  type: PropositionType,
  predicateSymbol: string,
): Proposition {
  return {
    type,
    subject: { symbol: subjectSymbol, isNegated: false },
    predicate: { symbol: predicateSymbol, isNegated: false },
  };
}

export function isUniversal(type: PropositionType): boolean {
  return type === 'A' || type === 'E';
}

export function isAffirmative(type: PropositionType): boolean {
  return type === 'A' || type === 'I';
}

/** E and I describe the overlap of their terms; A and O, the subject outside the predicate. */
export function describesOverlap(type: PropositionType): boolean {
  return type === 'E' || type === 'I';
}

export function getPropositionType(traits: {
  isUniversal: boolean;
  isAffirmative: boolean;
}): PropositionType {
  if (traits.isUniversal) return traits.isAffirmative ? 'A' : 'E';
  return traits.isAffirmative ? 'I' : 'O';
}

/** A universal proposition distributes its subject, and a negative one its predicate. */
export function isDistributed({ type, subject, predicate }: Proposition, symbol: string): boolean {
  return (
    (subject.symbol === symbol && isUniversal(type)) ||
    (predicate.symbol === symbol && !isAffirmative(type))
  );
}

export function formatTerm({ symbol, isNegated }: Term): string {
  return isNegated ? `~${symbol}` : symbol;
}

/** Returns the textbook notation, such as `Se~P`. */
export function formatFormula({ type, subject, predicate }: Proposition): string {
  return formatTerm(subject) + type.toLowerCase() + formatTerm(predicate);
}
