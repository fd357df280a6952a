import { screen } from '@testing-library/react-native';

import lockFile from '@/package-lock.json';
import { ADVERTISEMENT_LABEL_PATTERN } from '@/test/advertising';
import { renderApp } from '@/test/renderApp';

import { TAB_ROUTES } from './navigation/tabRoutes';

const PATHS = [...TAB_ROUTES.map(({ path }) => path), 'about', 'lesson/bio-cell'];

it.each(PATHS)('renders no advertisement at /%s', async (path) => {
  await renderApp({ subjects: [{ id: 'biology', syllabusVariants: [] }], path });
  await screen.findAllByRole('heading');

  expect(screen.queryAllByText(ADVERTISEMENT_LABEL_PATTERN)).toHaveLength(0);
});

it('installs no advertising SDK', () => {
  const advertisingPattern = /admob|mobile-ads|fbads|applovin|ironsource|unity-ads|adsense/;

  expect(Object.keys(lockFile.packages).filter((name) => advertisingPattern.test(name))).toEqual(
    [],
  );
});
