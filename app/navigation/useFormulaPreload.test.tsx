import { preloadFormulaRenderer } from '@/components/markdown/useFormulaRenderer';
import { renderApp } from '@/test/renderApp';

jest.mock('@/components/markdown/useFormulaRenderer');

beforeEach(() => {
  preloadFormulaRenderer.mockClear();
  global.requestIdleCallback = jest.fn();
  global.cancelIdleCallback = jest.fn();
});

function runIdleCallbacks() {
  requestIdleCallback.mock.calls.forEach(([callback]) => callback());
}

it('does not load MathJax before the app is idle', async () => {
  await renderApp({ subjects: [{ id: 'mathematics', syllabusVariants: [] }] });

  expect(preloadFormulaRenderer).not.toHaveBeenCalled();
});

it('loads MathJax when idle for a subject with formulas', async () => {
  await renderApp({ subjects: [{ id: 'mathematics', syllabusVariants: [] }] });

  runIdleCallbacks();

  expect(preloadFormulaRenderer).toHaveBeenCalledTimes(1);
});

it('does not load MathJax for a subject without formulas', async () => {
  await renderApp({ subjects: [{ id: 'romanian', syllabusVariants: [] }] });

  runIdleCallbacks();

  expect(preloadFormulaRenderer).not.toHaveBeenCalled();
});
