import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { DARK_COLORS } from '@/constants/theme';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';
import { startTestStore } from '@/test/startTestStore';

function renderProfile(seedStore) {
  return renderApp({
    subjects: [{ id: 'biology', syllabusVariants: [] }],
    path: 'profile',
    seedStore,
  });
}

async function replaceBiologyWithHistory() {
  await pressButton(/Materiile mele/);
  await pressControl('checkbox', 'Istorie');
  await pressControl('checkbox', 'Biologie');
  await pressButton('Salvează');
}

it('keeps the English setting after a restart', async () => {
  const services = await renderProfile();
  await pressControl('radio', 'English');

  await restartApp(services);

  expect(await screen.findByText('Preparation score')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await renderProfile();

  await pressControl('radio', 'Închisă');

  expect(screen.getByText('Temă')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

it('passes the dark theme to native keyboards and pickers', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderProfile();

  await pressControl('radio', 'Închisă');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('changes the chosen subjects', async () => {
  await renderProfile();

  await replaceBiologyWithHistory();

  expect(await screen.findByRole('button', { name: /Materiile mele/ })).toHaveTextContent(
    /meleIstorie$/,
  );
});

it('keeps the progress of a removed subject', async () => {
  const services = await renderProfile((dispatch) =>
    dispatch(saveRecord('lessonProgress', { id: 'bio-cell', isCovered: true })),
  );

  await replaceBiologyWithHistory();

  const store = await startTestStore(services);
  expect(selectRecord(store.getState(), 'lessonProgress', 'bio-cell').isCovered).toBe(true);
});
