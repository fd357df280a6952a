import { screen } from '@testing-library/react-native';

import { getSubjectOutline } from '@/services/content/contentIndex';
import { createPublishedServices } from '@/test/createPublishedServices';
import { pressButton, renderApp } from '@/test/renderApp';

const [chapter] = getSubjectOutline('philosophy').chapters;

function renderOffline(path) {
  const services = createPublishedServices();
  services.networkMonitor.setIsOnline(false);
  return renderApp({ subjects: [{ id: 'philosophy', syllabusVariants: [] }], services, path });
}

it.each([
  'subjects',
  `lesson/${chapter.lessons[0].id}`,
  `exercises/chapter/${chapter.id}`,
  `review/${chapter.id}`,
])('shows "available online" at %s before the subject is downloaded', async (path) => {
  await renderOffline(path);

  expect(await screen.findByText('Disponibil online')).toBeOnTheScreen();
});

it('does not offer to mark an unavailable lesson as covered', async () => {
  await renderOffline(`lesson/${chapter.lessons[0].id}`);
  await screen.findByText('Disponibil online');

  expect(screen.queryByText('Am parcurs')).toBeNull();
});

it('downloads the subject on a retry', async () => {
  const { networkMonitor } = await renderOffline('subjects');
  await screen.findByText('Disponibil online');

  networkMonitor.setIsOnline(true);
  await pressButton('Încearcă din nou');

  expect(await screen.findByText(/merge și fără internet/)).toBeOnTheScreen();
});
