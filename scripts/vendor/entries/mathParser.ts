import { create, parseDependencies, type FactoryFunctionMap, type MathNode } from 'mathjs/number';

const math = create(parseDependencies as FactoryFunctionMap);

/** Parses `source` in mathjs syntax without evaluating it. Throws a SyntaxError. */
export function parseSource(source: string): MathNode {
  return math.parse(source);
}
