import { fireEvent, render, screen } from '@testing-library/react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { Marker, Text as SvgText } from 'react-native-svg';

import { DARK_THEME, ThemeContext } from '@/components/ui/theme';
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from '@/constants/theme';
import '@/locales/i18n';

import { Markdown } from './Markdown';
import { preloadFormulaRenderer } from './useFormulaRenderer';

const FIGURE_SOURCE = '![Axa](figures/axis.svg)';
const FIGURES_BY_PATH = {
  'figures/axis.svg': `<svg viewBox="0 0 320 160">
    <defs><marker id="arrow" orient="auto"><path d="M0 0L4 2L0 4"/></marker></defs>
    <g font-weight="bold"><text x="7" fill="#1A1A2E">a &lt; b</text></g>
  </svg>`,
};

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

function measureFormulaWidth(fontScale) {
  setFontScale(fontScale);
  const { unmount } = render(<Markdown source="$x$" />);
  const { width } = StyleSheet.flatten(screen.getByRole('img').props.style);
  unmount();
  return width;
}

beforeAll(preloadFormulaRenderer);
beforeEach(() => setFontScale(1));

describe('text', () => {
  it('exposes a heading to screen readers', () => {
    render(<Markdown source="## Celula" />);

    expect(screen.getByRole('heading', { name: 'Celula' })).toBeOnTheScreen();
  });

  it('sets strong text in the semibold font', () => {
    render(<Markdown source="o **parabolă**" />);

    expect(screen.getByText('parabolă')).toHaveStyle({ fontFamily: FONT_FAMILIES.semibold });
  });

  it('shows HTML as text', () => {
    render(<Markdown source="<b>a</b>" />);

    expect(screen.getByText('<b>a</b>')).toBeOnTheScreen();
  });

  it('shows plain text exactly as typed', () => {
    render(<Markdown source="# **a** $b$" textFormat="plain" />);

    expect(screen.getByText('# **a** $b$')).toBeOnTheScreen();
  });

  it('numbers a list from its first marker', () => {
    render(<Markdown source={'3. a\n4. b'} />);

    expect(screen.root).toHaveTextContent('3.a4.b');
  });

  it('labels a titled source as a practice text', () => {
    render(<Markdown source={'> [!SOURCE] Sursa A\n> a'} />);

    expect(screen.getByText('Text de antrenament · Sursa A')).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('highlights a keyword', () => {
    render(<Markdown source={'```cpp\nint n;\n```'} />);

    expect(screen.getByText('int')).toHaveStyle({ color: LIGHT_COLORS.primaryText });
  });

  it.each([
    [300, 0],
    [400, 1],
  ])('shows code of width %i in a column of 300 with %i scroll indicators', (width, count) => {
    render(<Markdown source={'```text\na\n```'} />);

    fireEvent(screen.getByText('a'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(screen.getByText('a'), 'contentSizeChange', width);

    expect(screen.UNSAFE_queryAllByType(ChevronRight)).toHaveLength(count);
  });

  it('prevents ligatures', () => {
    render(<Markdown source="`a<=b`" />);

    const expectedFragment = Platform.select({ ios: 'a<\u200C=b', android: 'a<' });
    expect(screen.getByText(expectedFragment)).toBeOnTheScreen();
  });
});

describe('formulas', () => {
  it.each(['$\\frac{1}{2}$', '$$\\frac{1}{2}$$'])('draws %s as a labelled image', (source) => {
    render(<Markdown source={source} />);

    expect(screen.getByRole('img', { name: '1/2' })).toBeOnTheScreen();
  });

  it('renders a lone formula without a Text', () => {
    render(<Markdown source="$x$" />);

    expect(screen.queryByRole('text')).toBeNull();
  });

  it('labels a sentence together with its formulas', () => {
    render(<Markdown source={'Dacă $a\\ne 0$, continuă.'} />);

    expect(screen.getByLabelText('Dacă a≠ 0, continuă.')).toBeOnTheScreen();
  });

  it('keeps a sentence with a low formula in one Text', () => {
    render(<Markdown source="Fie $x$ real" />);

    expect(screen.getByText('Fie real')).toBeOnTheScreen();
  });

  it('lays out a sentence with a matrix word by word', () => {
    render(<Markdown source={'Fie $\\begin{pmatrix}1\\\\2\\end{pmatrix}$ dată'} />);

    expect(screen.getByText('Fie')).toBeOnTheScreen();
  });

  it('scales a formula with the system font size', () => {
    expect(measureFormulaWidth(2)).toBeCloseTo(2 * measureFormulaWidth(1));
  });

  it.each(['$\\unknown$', '$$\\unknown$$'])('shows the source of the failed %s', (source) => {
    render(<Markdown source={source} />);

    expect(screen.getByText('\\unknown')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  const getFigureText = () => screen.UNSAFE_getByType(SvgText).props;

  it('sizes a labelled image by its viewBox', () => {
    render(<Markdown source={FIGURE_SOURCE} figuresByPath={FIGURES_BY_PATH} />);

    expect(screen.getByRole('img', { name: 'Axa' })).toHaveStyle({ aspectRatio: 2 });
  });

  it('decodes XML entities', () => {
    render(<Markdown source={FIGURE_SOURCE} figuresByPath={FIGURES_BY_PATH} />);

    expect(getFigureText().children).toEqual(['a < b']);
  });

  it('sets inherited bold text in the semibold font', () => {
    render(<Markdown source={FIGURE_SOURCE} figuresByPath={FIGURES_BY_PATH} />);

    expect(getFigureText().fontFamily).toBe(FONT_FAMILIES.semibold);
  });

  it('uses the colours of the dark theme', () => {
    render(
      <ThemeContext value={DARK_THEME}>
        <Markdown source={FIGURE_SOURCE} figuresByPath={FIGURES_BY_PATH} />
      </ThemeContext>,
    );

    expect(getFigureText().fill).toBe(DARK_COLORS.textPrimary);
  });

  it('gives two copies of a figure different ids', () => {
    render(<Markdown source={FIGURE_SOURCE.repeat(2)} figuresByPath={FIGURES_BY_PATH} />);

    const [firstMarker, secondMarker] = screen.UNSAFE_getAllByType(Marker);
    expect(firstMarker.props.id).not.toBe(secondMarker.props.id);
  });

  it('shows the caption of a missing figure', () => {
    render(<Markdown source={FIGURE_SOURCE} />);

    expect(screen.getByText('Axa')).toBeOnTheScreen();
  });
});
