import type { MathInputReason } from './mathTypes';

/** Thrown by the parsing stages. `parseMathInput` turns it into a result. */
export class MathInputError extends Error {
  readonly reason: MathInputReason;

  constructor(reason: MathInputReason) {
    super(`Math input is unparseable, reason: ${reason}`);
    this.reason = reason;
  }
}
