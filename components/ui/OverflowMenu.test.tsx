import { fireEvent, render, screen } from '@testing-library/react-native';

import { OverflowMenu } from './OverflowMenu';
import { ThemeProvider } from './ThemeProvider';

it('translates the label of its backdrop', async () => {
  render(<OverflowMenu accessibilityLabel="Opțiuni" items={[]} />, { wrapper: ThemeProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Opțiuni' }));

  expect(await screen.findByLabelText('Închide meniul', { hidden: true })).toBeOnTheScreen();
});
