import { formatTerm, type Proposition } from '@/domain/logic/proposition';

/** Returns the interpolation values of a text about `proposition`'s terms. */
export function getTermLabels({ subject, predicate }: Proposition): {
  subject: string;
  predicate: string;
} {
  return { subject: formatTerm(subject), predicate: formatTerm(predicate) };
}
