import { type JsxAST, parse, type XmlAST } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';

const NAMED_ENTITIES: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };
const ENTITY = /&(?:(lt|gt|amp|quot|apos)|#(x[\da-fA-F]+|\d+));/g;
const MIN_BOLD_WEIGHT = 600;

/** react-native-svg's parser leaves XML entities in the text. */
function decodeEntities(text: string): string {
  return text.replace(ENTITY, (_match, name: string, codePoint: string) => {
    return NAMED_ENTITIES[name] ?? String.fromCodePoint(Number(`0${codePoint}`));
  });
}

/** Each weight and slant of Poppins is a font family of its own. */
function getFontFamily({ fontWeight, fontStyle }: XmlAST['props']): string | undefined {
  if (fontWeight === 'bold' || Number(fontWeight) >= MIN_BOLD_WEIGHT) return FONT_FAMILIES.semibold;
  if (fontStyle === 'italic') return FONT_FAMILIES.italic;
  return fontWeight || fontStyle ? FONT_FAMILIES.regular : undefined;
}

function prepareTexts(element: XmlAST, inheritedFontFamily: string): XmlAST {
  const { fontWeight, fontStyle, ...props } = element.props;
  const fontFamily = getFontFamily({ fontWeight, fontStyle }) ?? inheritedFontFamily;
  const isText = element.tag === 'text' || element.tag === 'tspan';
  const children = (element.children as (XmlAST | string)[]).map((child) =>
    typeof child === 'string' ? decodeEntities(child) : prepareTexts(child, fontFamily),
  );
  return { ...element, props: isText ? { ...props, fontFamily } : props, children };
}

/** Parses a figure for `SvgAst`, with its texts set in the app's typeface. */
export function parseFigure(svg: string): { ast: JsxAST | null; aspectRatio: number } {
  const ast = parse(svg, (root) => prepareTexts(root, FONT_FAMILIES.regular));
  const [, , width = 1, height = 1] = String(ast?.props.viewBox)
    .split(/[\s,]+/)
    .map(Number);
  return { ast, aspectRatio: width / height };
}
