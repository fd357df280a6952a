import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_ACCOUNT_DATA } from '@/domain/account/accountContracts';
import { saveRecord } from '@/store/records/recordThunks';
import { createTestServices } from '@/test/createTestServices';
import { pressButton, renderApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SUBJECTS = [{ id: 'history', syllabusVariants: [] }];

function renderSignedInProfile({ isOnline = true } = {}) {
  const services = createTestServices();
  services.networkMonitor.setIsOnline(isOnline);
  return renderApp({ services, account: TEST_ACCOUNT, subjects: SUBJECTS, path: 'profile' });
}

async function signOut() {
  await pressButton(/Ieși din cont/);
  await pressButton('Ieși');
  await screen.findByText('Am deja cont');
}

async function exportFile() {
  jest.mocked(shareAsync).mockClear();
  await pressButton(/Exportă datele/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

describe('sign-out', () => {
  it('removes the account’s keys from the device', async () => {
    const { keyValueStore } = await renderSignedInProfile();

    await signOut();

    expect([...keyValueStore.values.keys()]).toEqual(['device/owner']);
  });

  it('ends the Firebase session', async () => {
    const { auth } = await renderSignedInProfile();

    await signOut();

    expect(await auth.getUserId()).toBeNull();
  });

  it('deletes an earlier export file', async () => {
    await renderSignedInProfile();
    const file = await exportFile();

    await signOut();

    expect(file.exists).toBe(false);
  });

  it('warns when a change has not reached the server', async () => {
    await renderSignedInProfile({ isOnline: false });

    await pressButton(/Ieși din cont/);

    expect(await screen.findByText(/O modificare nu a ajuns încă în cont/)).toBeOnTheScreen();
  });

  it('names the unfinished work that only this device holds', async () => {
    const draft = { id: 'correction', text: 'De ce?', unansweredQuestion: null };
    const seedStore = (dispatch) => dispatch(saveRecord('tutorDrafts', draft));
    await renderApp({ account: TEST_ACCOUNT, subjects: SUBJECTS, path: 'profile', seedStore });

    await pressButton(/Ieși din cont/);

    expect(
      await screen.findByText(/dispozitiv: întrebările netrimise tutorelui/),
    ).toBeOnTheScreen();
  });

  it('keeps the account when the warning is declined', async () => {
    await renderSignedInProfile({ isOnline: false });
    await pressButton(/Ieși din cont/);

    await pressButton('Renunță');

    await waitFor(() => expect(screen.queryByText('Ieși oricum')).not.toBeOnTheScreen());
    expect(screen.getByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });
});

describe('the data export', () => {
  it('shares a guest’s records', async () => {
    await renderApp({ subjects: SUBJECTS, path: 'profile' });

    const file = await exportFile();

    expect(JSON.parse(await file.text())).toMatchObject({
      isComplete: true,
      records: { chosenSubjects: SUBJECTS },
    });
  });

  it('includes the documents that only the server holds', async () => {
    const { functionsClient } = await renderSignedInProfile();
    const documents = { 'users/ana/entitlements/premium': { isPremium: true } };
    functionsClient.setHandler(EXPORT_ACCOUNT_DATA, () => ({ documents }));

    const file = await exportFile();

    expect(JSON.parse(await file.text()).serverDocuments).toEqual(documents);
  });

  it('says that an offline export lacks the server’s data', async () => {
    await renderSignedInProfile({ isOnline: false });

    await exportFile();

    expect(await screen.findByText(/doar datele de pe acest dispozitiv/)).toBeOnTheScreen();
  });
});

it('opens the privacy page from Profile', async () => {
  await renderApp({ subjects: SUBJECTS, path: 'profile' });

  await pressButton(/Confidențialitate/);

  expect(await screen.findByText('Datele tale sunt ale tale')).toBeOnTheScreen();
});
