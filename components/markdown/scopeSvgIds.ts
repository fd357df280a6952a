/**
 * Prefixes the ids in `svg` and the references to them with `scopeId`. On the web, all SVGs share
 * the document's ids, including those of the hidden screens in the stack.
 */
export function scopeSvgIds(svg: string, scopeId: string): string {
  const prefix = scopeId.replace(/\W/g, '');
  return svg.replace(/\sid=["']|url\(#/g, (opening) => `${opening}${prefix}-`);
}
