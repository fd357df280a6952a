import svgpath from 'svgpath';

import { clampValue } from '@/domain/numbers/clampValue';

type Attributes = Record<string, string | undefined>;

/** The accumulated transform of an element, and the `viewBox` of the nested `<svg>` around it. */
type Scope = { transform: string; cropBox?: number[] };

/** MathJax sets the width of table rules in a style sheet, which the app does not load. */
const STROKE_WIDTH = 70;

/** MathJax's serializer closes every element with an end tag and double-quotes every value. */
const TAG = /<(\/?)(\w+)((?: [\w:-]+="[^"]*")*)>([^<]*)/g;
const ATTRIBUTE = /([\w:-]+)="([^"]*)"/g;

const glyphsByPathData = new Map<string, ReturnType<typeof svgpath>>();

function parseAttributes(source: string): Attributes {
  return Object.fromEntries(
    [...source.matchAll(ATTRIBUTE)].map(([, name, value]) => [name, value]),
  );
}

function createScope(parent: Scope, attributes: Attributes): Scope {
  const { transform = '', viewBox, x = 0, y = 0 } = attributes;
  if (!viewBox) return { ...parent, transform: parent.transform + transform };

  const cropBox = viewBox.split(' ').map(Number);
  const [minX = 0, minY = 0] = cropBox;
  const translation = `translate(${Number(x) - minX},${Number(y) - minY})`;
  return { transform: parent.transform + translation, cropBox };
}

/** The extender of a stretched bracket or arrow is a straight bar, so clamping its points crops it. */
function cropSegment(segment: (string | number)[], cropBox: number[]): void {
  const [minX = 0, minY = 0, width = 0, height = 0] = cropBox;
  for (let index = 1; index < segment.length; index += 1) {
    const isYCoordinate = segment[0] === 'V' || index % 2 === 0;
    const [min, max] = isYCoordinate ? [minY, minY + height] : [minX, minX + width];
    segment[index] = clampValue(Number(segment[index]), min, max);
  }
}

function getGlyphPath({ d = '', transform = '' }: Attributes, parent: Scope): string {
  const glyph = glyphsByPathData.get(d) ?? svgpath(d).abs();
  glyphsByPathData.set(d, glyph);

  const { cropBox } = parent;
  const path = svgpath.from(glyph).transform(transform);
  if (cropBox) path.iterate((segment) => cropSegment(segment, cropBox));
  return path.transform(parent.transform).iterate(roundSegment).toString();
}

function roundSegment(segment: (string | number)[]): void {
  for (let index = 1; index < segment.length; index += 1) {
    segment[index] = Math.round(Number(segment[index]));
  }
}

function getShapePath(tagName: string, attributes: Attributes, scope: Scope): string {
  const { x = 0, y = 0, width, height, x1, y1, x2, y2 } = attributes;
  const pathData =
    tagName === 'line' ? `M${x1} ${y1}L${x2} ${y2}` : `M${x} ${y}h${width}v${height}H${x}Z`;
  return svgpath(pathData).transform(scope.transform).round(0).toString();
}

/**
 * Merges the content of a MathJax `<svg>` into at most three paths: glyphs, bars and strokes. On iOS
 * and Android every SVG element is a native view, and MathJax writes about three for each glyph.
 */
export function flattenFormulaSvg(content: string): string {
  const rootScope: Scope = { transform: '' };
  const scopes: Scope[] = [];
  let glyphs = '';
  let bars = '';
  let strokes = '';

  for (const [, slash, tagName = '', attributeSource = '', text] of content.matchAll(TAG)) {
    if (slash) {
      scopes.pop();
      continue;
    }
    const attributes = parseAttributes(attributeSource);
    const parent = scopes.at(-1) ?? rootScope;
    const scope = createScope(parent, attributes);
    scopes.push(scope);

    if (tagName === 'text') throw new RangeError(`the math font has no glyph for ${text}`);
    if (tagName === 'path') glyphs += getGlyphPath(attributes, parent);
    if (tagName === 'line' || tagName === 'rect') {
      const isStroke = tagName === 'line' || attributes.fill === 'none' || attributes['data-frame'];
      if (isStroke) strokes += getShapePath(tagName, attributes, scope);
      else bars += getShapePath(tagName, attributes, scope);
    }
  }

  // A bar can wind against a glyph that it overlaps, which in one path would leave a hole.
  return [
    glyphs && `<path d="${glyphs}" fill="currentColor"/>`,
    bars && `<path d="${bars}" fill="currentColor"/>`,
    strokes &&
      `<path d="${strokes}" fill="none" stroke="currentColor" stroke-width="${STROKE_WIDTH}"/>`,
  ].join('');
}
