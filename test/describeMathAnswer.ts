import { checkMathAnswer } from '@/domain/exercises/checkMathAnswer';

/** Declares one test per input. An outcome is a status, or the reason of an unparseable result. */
export function describeMathAnswer(answer, inputsByOutcome) {
  const cases = Object.entries(inputsByOutcome).flatMap(([outcome, inputs]) =>
    inputs.map((input) => [input, outcome]),
  );
  describe(JSON.stringify(answer), () => {
    it.each(cases)('reads %j as %s', (input, expectedOutcome) => {
      const { status, reason } = checkMathAnswer(input, answer);

      expect(reason ?? status).toBe(expectedOutcome);
    });
  });
}
