import { buildSvg } from '@/test/contentSourceBuilders';

import { renderContactSheet } from './renderContactSheet';

const getPngSize = (png) => ({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) });

describe('renderContactSheet', () => {
  it('has two columns and a row per figure, at twice the viewBox size', () => {
    const png = renderContactSheet([buildSvg(), buildSvg()]);

    expect(getPngSize(png)).toEqual({ width: 2 * 640 + 4 * 24, height: 2 * 200 + 3 * 24 });
  });

  it('draws labels without a system font', () => {
    const labeledSvg = buildSvg('<text y="20" fill="#1A1A2E" font-size="12">nucleu</text>');

    expect(renderContactSheet([labeledSvg])).not.toEqual(renderContactSheet([buildSvg()]));
  });
});
