import {
  getPropositionType,
  isAffirmative,
  isDistributed,
  isUniversal,
  type Proposition,
  PROPOSITION_TYPES,
} from './proposition';

export type Operation = 'conversion' | 'obversion';

export type InferenceStep =
  | {
      rule: 'simpleConversion' | 'conversionByAccident' | 'obversion';
      premise: Proposition;
      result: Proposition;
    }
  | { rule: 'noConverse'; premise: Proposition; result: undefined };

/** Swaps the terms and keeps the quality, without distributing a term that `premise` does not. */
function applyConversion(premise: Proposition): InferenceStep {
  const symbols = [premise.subject.symbol, premise.predicate.symbol];
  // Universal types come first, so the strongest valid converse is found.
  const result = PROPOSITION_TYPES.filter(
    (type) => isAffirmative(type) === isAffirmative(premise.type),
  )
    .map((type) => ({ type, subject: premise.predicate, predicate: premise.subject }))
    .find((converse) =>
      symbols.every((symbol) => isDistributed(premise, symbol) || !isDistributed(converse, symbol)),
    );

  if (!result) return { rule: 'noConverse', premise, result };
  return {
    rule: result.type === premise.type ? 'simpleConversion' : 'conversionByAccident',
    premise,
    result,
  };
}

function applyObversion(premise: Proposition): InferenceStep {
  const type = getPropositionType({
    isUniversal: isUniversal(premise.type),
    isAffirmative: !isAffirmative(premise.type),
  });
  const predicate = { ...premise.predicate, isNegated: !premise.predicate.isNegated };
  return { rule: 'obversion', premise, result: { ...premise, type, predicate } };
}

/** Applies each operation to the previous result, and stops at a proposition with no converse. */
export function applyOperations(
  proposition: Proposition,
  operations: readonly Operation[],
): InferenceStep[] {
  const steps: InferenceStep[] = [];
  let premise = proposition;
  for (const operation of operations) {
    const step = operation === 'conversion' ? applyConversion(premise) : applyObversion(premise);
    steps.push(step);
    if (!step.result) break;
    premise = step.result;
  }
  return steps;
}
