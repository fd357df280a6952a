import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';
import { WebView } from '@/test/webViewMock';

import { Markdown } from './Markdown';
import { preloadFormulaRenderer } from './useFormulaRenderer';

beforeAll(preloadFormulaRenderer);

async function openViewer(source) {
  render(<Markdown source={source} />);
  fireEvent.press(screen.getByRole('button', { name: /Mărește formula/ }));
  return (await waitFor(() => screen.UNSAFE_getByType(WebView))).props.source.html;
}

it('opens a tapped display formula in KaTeX, with MathML', async () => {
  const html = await openViewer('$$x^2$$');

  expect(html).toMatch(/katex\.render\("x\^2".*"output":"htmlAndMathml"/);
});

it('keeps a closing script tag out of the page', async () => {
  const html = await openViewer('$$a</script>$$');

  expect(html.match(/<\/script>/g)).toHaveLength(1);
});

it('leaves the tap to a control that contains the formula', () => {
  render(
    <Touchable>
      <Markdown source="$$x^2$$" />
    </Touchable>,
  );

  expect(screen.getAllByRole('button')).toHaveLength(1);
});
