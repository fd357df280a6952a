import { isAffirmative, isUniversal, PROPOSITION_TYPES, type PropositionType } from './proposition';

export type TruthValue = 'true' | 'false' | 'undetermined';

/** What the other proposition is to the given one. */
type Relation = 'contradictory' | 'contrary' | 'subcontrary' | 'subaltern' | 'superaltern';

export type Opposition = { type: PropositionType; relation: Relation; truthValue: TruthValue };

function getRelation(givenType: PropositionType, otherType: PropositionType): Relation {
  if (isUniversal(givenType) === isUniversal(otherType)) {
    return isUniversal(givenType) ? 'contrary' : 'subcontrary';
  }
  if (isAffirmative(givenType) === isAffirmative(otherType)) {
    return isUniversal(givenType) ? 'subaltern' : 'superaltern';
  }
  return 'contradictory';
}

function inferTruthValue(relation: Relation, isGivenTrue: boolean): TruthValue {
  switch (relation) {
    case 'contradictory':
      return isGivenTrue ? 'false' : 'true';
    case 'contrary':
      return isGivenTrue ? 'false' : 'undetermined';
    case 'subcontrary':
      return isGivenTrue ? 'undetermined' : 'true';
    case 'subaltern':
      return isGivenTrue ? 'true' : 'undetermined';
    case 'superaltern':
      return isGivenTrue ? 'undetermined' : 'false';
  }
}

/** Returns the other three propositions of the square. */
export function inferOppositions(givenType: PropositionType, isGivenTrue: boolean): Opposition[] {
  return PROPOSITION_TYPES.filter((type) => type !== givenType).map((type) => {
    const relation = getRelation(givenType, type);
    return { type, relation, truthValue: inferTruthValue(relation, isGivenTrue) };
  });
}
