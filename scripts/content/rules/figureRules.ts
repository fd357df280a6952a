import { parseXml, XmlElement, XmlError } from '@rgrove/parse-xml';

import { FIGURE_PALETTE } from '@/constants/theme/figurePalette';

import { checkPlainText } from './characterRules';
import { checkMinimum } from './countRules';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const VIEW_BOX_WIDTH = 320;
const MIN_FONT_SIZE = 12;

const FILLED_ELEMENTS = ['path', 'polyline', 'polygon', 'rect', 'circle', 'ellipse', 'text'];
const CHILD_ELEMENTS = [...FILLED_ELEMENTS, 'g', 'line', 'tspan', 'defs', 'marker'];

/** The geometry and presentation attributes that react-native-svg draws on every platform. */
// prettier-ignore
const ALLOWED_ATTRIBUTES = new Set([
  'xmlns', 'viewBox', 'id', 'transform', 'x', 'y', 'x1', 'y1', 'x2', 'y2', 'cx', 'cy', 'r', 'rx',
  'ry', 'dx', 'dy', 'width', 'height', 'd', 'points', 'opacity', 'fill', 'fill-opacity',
  'fill-rule', 'stroke', 'stroke-width', 'stroke-opacity', 'stroke-linecap', 'stroke-linejoin',
  'stroke-miterlimit', 'stroke-dasharray', 'stroke-dashoffset', 'font-size', 'font-weight',
  'font-style', 'text-anchor', 'text-decoration', 'letter-spacing', 'marker-start', 'marker-mid',
  'marker-end', 'markerWidth', 'markerHeight', 'markerUnits', 'refX', 'refY', 'orient',
]);

type Attributes = Record<string, string>;

function checkRoot({ name, attributes }: XmlElement): string[] {
  const messages: string[] = [];
  if (name !== 'svg' || attributes.xmlns !== SVG_NAMESPACE) {
    messages.push(`root element must be <svg xmlns="${SVG_NAMESPACE}">`);
  }
  const width = attributes.viewBox?.trim().split(/[\s,]+/)[2];
  if (Number(width) !== VIEW_BOX_WIDTH) {
    messages.push(`viewBox width must be ${VIEW_BOX_WIDTH}, received ${width}`);
  }
  return messages;
}

function checkElementName({ name, isRootNode }: XmlElement): string[] {
  return isRootNode || CHILD_ELEMENTS.includes(name) ? [] : [`element <${name}> is not supported`];
}

function checkAttributeNames({ attributes }: XmlElement): string[] {
  return Object.keys(attributes)
    .filter((name) => !ALLOWED_ATTRIBUTES.has(name))
    .map((name) => `attribute ${name} is not supported`);
}

function checkColors({ attributes }: XmlElement): string[] {
  const { fill = 'none', stroke = 'none' } = attributes;
  return [fill, stroke]
    .filter((color) => color !== 'none' && !(color.toUpperCase() in FIGURE_PALETTE))
    .map((color) => `color ${color} is not in the figure palette`);
}

function checkMarkerOrientation({ name, attributes }: XmlElement): string[] {
  if (name !== 'marker' || attributes.orient === 'auto') return [];
  return [`marker orient must be "auto", received ${attributes.orient}`];
}

/** The default fill is black, which the dark theme cannot replace. */
function checkFill({ name }: XmlElement, computedAttributes: Attributes): string[] {
  const isMissing = FILLED_ELEMENTS.includes(name) && computedAttributes.fill === undefined;
  return isMissing ? [`<${name}> needs a fill, its own or its group's`] : [];
}

function checkLabel({ name, text }: XmlElement, computedAttributes: Attributes): string[] {
  if (name !== 'text' && name !== 'tspan') return [];
  const fontSize = Number(computedAttributes['font-size']?.replace(/px$/, '') ?? 0);
  return [
    ...checkMinimum(`font-size of "${text}"`, fontSize, MIN_FONT_SIZE),
    ...checkPlainText(text),
  ];
}

function checkElement(element: XmlElement, inheritedAttributes: Attributes): string[] {
  const computedAttributes = { ...inheritedAttributes, ...element.attributes };
  const children = element.children.filter((child) => child instanceof XmlElement);
  return [
    ...checkElementName(element),
    ...checkAttributeNames(element),
    ...checkColors(element),
    ...checkMarkerOrientation(element),
    ...checkFill(element, computedAttributes),
    ...checkLabel(element, computedAttributes),
    ...children.flatMap((child) => checkElement(child, computedAttributes)),
  ];
}

export function checkFigure(svg: string): string[] {
  try {
    const { root } = parseXml(svg);
    return root ? [...checkRoot(root), ...checkElement(root, {})] : ['root element is missing'];
  } catch (error) {
    if (error instanceof XmlError) return [`invalid XML: ${error.message.split('\n')[0]}`];
    throw error;
  }
}
