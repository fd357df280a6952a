export function checkMinimum(name: string, value: number, minimum: number): string[] {
  return value >= minimum ? [] : [`${name} must be at least ${minimum}, received ${value}`];
}

export function checkMaximum(name: string, value: number, maximum: number): string[] {
  return value <= maximum ? [] : [`${name} must be at most ${maximum}, received ${value}`];
}

export function checkEquals<Value extends string | number>(
  name: string,
  value: Value,
  expected: Value,
): string[] {
  return value === expected ? [] : [`${name} must be ${expected}, received ${value}`];
}
