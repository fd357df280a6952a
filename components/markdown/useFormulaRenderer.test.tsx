import { render, screen } from '@testing-library/react-native';

import { Markdown } from './Markdown';

// MathJax stays loaded for the rest of a test file, so this test has a file of its own.
it('shows no TeX while MathJax loads', async () => {
  render(<Markdown source={'Fie $\\frac{1}{2}$'} />);

  expect(screen.root).toHaveTextContent('Fie');
  expect(await screen.findByLabelText('Fie 1/2')).toBeOnTheScreen();
});
