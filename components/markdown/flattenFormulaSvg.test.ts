import { flattenFormulaSvg } from './flattenFormulaSvg';

it('applies the transforms of all ancestors to a glyph', () => {
  const content =
    '<g transform="scale(1,-1)"><g transform="translate(10,0)"><path d="M1 2L3 4"></path></g></g>';

  expect(flattenFormulaSvg(content)).toContain('d="M11-2L13-4"');
});

it('crops an extender to the viewBox of its nested svg', () => {
  const content =
    '<svg width="10" height="4" x="100" y="0" viewBox="5 0 10 4">' +
    '<path d="M0 1H10V2H0Z" transform="scale(2,1)"></path></svg>';

  expect(flattenFormulaSvg(content)).toContain('d="M100 1H110V2H100Z"');
});

it('ignores markup in an attribute value', () => {
  const content = '<g data-latex="a<g>b" transform="translate(1,0)"><path d="M0 0L1 1"></path></g>';

  expect(flattenFormulaSvg(content)).toContain('d="M1 0L2 1"');
});
