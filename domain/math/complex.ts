export interface Complex {
  re: number;
  im: number;
}

/** A result this small relative to its operands is the rounding error of an exact 0. */
const CANCELLATION_THRESHOLD = 4e-15;

export const UNDEFINED_VALUE: Complex = { re: NaN, im: 0 };

export function createReal(re: number): Complex {
  return { re, im: 0 };
}

export function getModulus({ re, im }: Complex): number {
  return Math.hypot(re, im);
}

export function getDistance(left: Complex, right: Complex): number {
  return Math.hypot(left.re - right.re, left.im - right.im);
}

export function isFiniteValue({ re, im }: Complex): boolean {
  return Number.isFinite(re) && Number.isFinite(im);
}

/** Makes `sin(π)` and `0.1 + 0.2 - 0.3` exactly 0, which a relative comparison requires. */
function removeRoundingError(result: number, operand: number): number {
  return Math.abs(result) < CANCELLATION_THRESHOLD * Math.abs(operand) ? 0 : result;
}

function addReals(left: number, right: number): number {
  return removeRoundingError(left + right, left);
}

export function negateComplex({ re, im }: Complex): Complex {
  return { re: -re, im: -im };
}

export function addComplex(left: Complex, right: Complex): Complex {
  return { re: addReals(left.re, right.re), im: addReals(left.im, right.im) };
}

export function multiplyComplex(left: Complex, right: Complex): Complex {
  return {
    re: addReals(left.re * right.re, -left.im * right.im),
    im: addReals(left.re * right.im, left.im * right.re),
  };
}

export function divideComplex(left: Complex, right: Complex): Complex {
  if (right.im === 0) return { re: left.re / right.re, im: left.im / right.re };
  const numerator = multiplyComplex(left, { re: right.re, im: -right.im });
  return divideComplex(numerator, createReal(right.re ** 2 + right.im ** 2));
}

/** Takes constant time for any exponent. An underflow to 0 is undefined, like an overflow. */
export function raiseToPower(base: Complex, exponent: Complex): Complex {
  if (getModulus(base) === 0) return exponent.re > 0 ? base : UNDEFINED_VALUE;
  if (base.im === 0 && exponent.im === 0) {
    const power = base.re ** exponent.re;
    return power === 0 ? UNDEFINED_VALUE : createReal(power);
  }
  const logarithm = { re: Math.log(getModulus(base)), im: Math.atan2(base.im, base.re) };
  const { re: logModulus, im: angle } = multiplyComplex(exponent, logarithm);
  const modulus = Math.exp(logModulus);
  if (modulus === 0) return UNDEFINED_VALUE;
  return { re: modulus * getCosine(angle), im: modulus * getSine(angle) };
}

/** Above this angle, a double has too few fractional digits for a trigonometric function. */
const MAX_ANGLE_RADIANS = 1e6;

export function getSine(angle: number): number {
  return Math.abs(angle) > MAX_ANGLE_RADIANS ? NaN : removeRoundingError(Math.sin(angle), angle);
}

export function getCosine(angle: number): number {
  return Math.abs(angle) > MAX_ANGLE_RADIANS ? NaN : removeRoundingError(Math.cos(angle), angle);
}
