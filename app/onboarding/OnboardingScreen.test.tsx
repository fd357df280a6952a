import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp, restartApp } from '@/test/renderApp';

it('lists the 13 subjects', async () => {
  await renderApp();

  expect(await screen.findAllByRole('checkbox')).toHaveLength(13);
});

it('requires at least one subject', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Începe să înveți' })).toBeDisabled();
});

it('skips the variant step for a subject that has no variants', async () => {
  await renderApp();

  await pressControl('checkbox', 'Istorie');
  await pressButton('Începe să înveți');

  expect(await screen.findByText('Spor la învățat!')).toBeOnTheScreen();
});

it('requires a track for Mathematics', async () => {
  await renderApp();

  await pressControl('checkbox', 'Matematică');
  await pressButton('Continuă');

  expect(screen.getByRole('button', { name: 'Începe să înveți' })).toBeDisabled();
});

it('says which Mathematics papers are not covered', async () => {
  await renderApp();

  await pressControl('checkbox', 'Matematică');
  await pressButton('Continuă');

  expect(screen.getByText(/tehnologic și pedagogic nu sunt acoperite/)).toBeOnTheScreen();
});

it('asks for a second Physics module after the first', async () => {
  await renderApp();
  await pressControl('checkbox', 'Fizică');
  await pressButton('Continuă');

  await pressControl('checkbox', 'Optică');

  expect(screen.getByText('Fizică: Alege două module')).toBeOnTheScreen();
});

it('preselects the variants of a profile shortcut', async () => {
  await renderApp();

  await pressControl('radio', 'Științe ale naturii');
  await pressButton('Continuă');

  expect(screen.getByRole('radio', { name: /M2/ })).toBeChecked();
});

it('opens on Home after a restart', async () => {
  const services = await renderApp();
  await pressControl('checkbox', 'Istorie');
  await pressButton('Începe să înveți');

  await restartApp(services);

  expect(await screen.findByText('Spor la învățat!')).toBeOnTheScreen();
});
