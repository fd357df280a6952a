import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/createTestServices';
import { pressControl, renderApp } from '@/test/renderApp';

const openURL = jest.spyOn(jest.requireMock('expo-linking'), 'openURL').mockResolvedValue(true);

const PAGE_URL = 'https://subiecte.edu.ro/2030/';

function openPastPapers(publishedArchiveUrl?: string) {
  const services = createTestServices();
  if (publishedArchiveUrl) {
    services.remoteStore.documentsByPath.set('pastPapers/2030-august', {
      year: 2030,
      session: 'august',
      pageUrl: PAGE_URL,
      archives: [{ examPart: 'E.c', url: publishedArchiveUrl }],
    });
  }
  return renderApp({
    services,
    subjects: [{ id: 'history', syllabusVariants: [] }],
    path: 'past-papers',
  });
}

it('lists only the ZIP archives of the chosen subjects', async () => {
  await openPastPapers();

  expect(await screen.findAllByText(/^Arhivă ZIP.*E\.c/)).not.toHaveLength(0);
  expect(screen.queryByText(/E\.[ad]/)).toBeNull();
});

it.each([
  [/Istorie/, `${PAGE_URL}moved.zip`],
  [/Pagina ministerului/, PAGE_URL],
])('opens the link %s at its published address', async (name, expectedUrl) => {
  await openPastPapers(`${PAGE_URL}moved.zip`);
  await screen.findByRole('radio', { name: '2030' });

  await pressControl('link', name);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('reports a link that fails to open', async () => {
  await openPastPapers(`${PAGE_URL}moved.zip`);
  await screen.findByRole('radio', { name: '2030' });
  openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));

  await pressControl('link', /Pagina ministerului/);

  expect(await screen.findByText('Nu am putut deschide linkul.')).toBeOnTheScreen();
});

it("ignores a published address outside the ministry's domain", async () => {
  await openPastPapers('https://example.com/paper.zip');

  await expect(screen.findByRole('radio', { name: '2030' }, { timeout: 300 })).rejects.toThrow();
});
