import { fireEvent, render, screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';

import { ConfirmDialog } from './ConfirmDialog';
import { ThemeProvider } from './ThemeProvider';

it('cancels from a backdrop with a translated label', async () => {
  const onCancel = jest.fn();
  render(<ConfirmDialog isVisible icon={Info} onCancel={onCancel} />, { wrapper: ThemeProvider });

  fireEvent.press(await screen.findByLabelText('Închide dialogul'));

  expect(onCancel).toHaveBeenCalled();
});
