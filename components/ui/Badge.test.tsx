import { render, screen } from '@testing-library/react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/theme';

import { Badge } from './Badge';
import { ScreenHeader } from './ScreenHeader';

it('limits enlarged text inside a header', () => {
  render(<ScreenHeader title="Corectare" trailing={<Badge label="4 / 6" />} />);

  expect(screen.getByText('4 / 6')).toHaveProp('maxFontSizeMultiplier', MAX_CHROME_FONT_SCALE);
});

it('does not limit enlarged text outside a header', () => {
  render(<Badge label="4 / 6" />);

  expect(screen.getByText('4 / 6').props.maxFontSizeMultiplier).toBeUndefined();
});
