import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Linking } from 'react-native';

import { getLocalDayStart } from '@/domain/time/localDays';
import { createTestServices, TEST_NOW_MS } from '@/test/createTestServices';
import { CARD_IDS, saveSchedules, SUBJECTS } from '@/test/flashcardFixtures';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { rateCurrentCard } from '@/test/reviewActions';
import { TEST_ACCOUNT } from '@/test/signInActions';

const SUBJECTS_WITH_GEOGRAPHY = [...SUBJECTS, { id: 'geography', syllabusVariants: [] }];

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

/** Opens the screen from Profile, with one card due today. */
async function openReminders(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({
    subjects: SUBJECTS_WITH_GEOGRAPHY,
    seedStore: (dispatch) => dispatch(saveSchedules([CARD_IDS[0]])),
    path: 'profile',
    ...options,
  });
  await pressButton(/^Mementouri/);
  await screen.findByRole('switch', { name: 'Carduri de repetat' });
  await flushQueries();
  return services;
}

/** Runs the timers with which react-query notifies its subscribers. */
function flushQueries() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

async function setSwitch(name: string, isOn = true) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await flushQueries();
}

function emitAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(status)));
}

it('requests no permission until a reminder is switched on', async () => {
  const { pushNotifications } = await openReminders();

  expect(await pushNotifications.getPermission()).toBe('undetermined');
});

it.each([
  ['Testul zilei', 'dailyTest', { repeat: 'daily', hour: 6 }],
  ['Concursul săptămânii', 'competition', { repeat: 'weekly', weekday: 2, hour: 16 }],
])('schedules "%s" when it is switched on', async (name, type, expectedTrigger) => {
  const { pushNotifications } = await openReminders();

  await setSwitch(name);

  expect(pushNotifications.remindersByType.get(type).triggers).toEqual([expectedTrigger]);
});

it('cancels a reminder that is switched off', async () => {
  const { pushNotifications } = await openReminders();
  await setSwitch('Testul zilei');

  await setSwitch('Testul zilei', false);

  expect(pushNotifications.remindersByType.size).toBe(0);
});

it('offers no daily test reminder without Geography', async () => {
  await openReminders({ subjects: SUBJECTS });

  expect(screen.queryByRole('switch', { name: 'Testul zilei' })).toBeNull();
});

it('cancels the daily test reminder when Geography is removed', async () => {
  const services = await openReminders();
  await setSwitch('Testul zilei');
  screen.unmount();

  await openReminders({ services, subjects: SUBJECTS });

  expect(services.pushNotifications.remindersByType.size).toBe(0);
});

it('schedules due cards at the chosen hour', async () => {
  const { pushNotifications } = await openReminders();
  await setSwitch('Carduri de repetat');

  await pressButton('Cu o oră mai târziu');
  await flushQueries();

  const [{ triggerAt }] = pushNotifications.remindersByType.get('dueCards').triggers;
  expect(triggerAt).toBe(new Date(TEST_NOW_MS).setHours(20));
});

it('moves the due cards reminder to the next due day after a review', async () => {
  const { pushNotifications } = await openReminders();
  await setSwitch('Carduri de repetat');
  await act(async () => pushNotifications.emitMessage({ type: 'dueCards' }));
  await rateCurrentCard(/^Bine/);

  await emitAppState('background');

  const [{ triggerAt }] = pushNotifications.remindersByType.get('dueCards').triggers;
  expect(getLocalDayStart(triggerAt)).toBe(getLocalDayStart(TEST_NOW_MS, 10));
});

it('reschedules in the new language', async () => {
  const { pushNotifications } = await openReminders();
  await setSwitch('Testul zilei');
  await pressButton('Înapoi');

  await pressControl('radio', 'English');

  expect(pushNotifications.remindersByType.get('dailyTest').title).toBe('The daily test is ready');
});

it('keeps a reminder under another owner', async () => {
  const services = await openReminders();
  await setSwitch('Testul zilei');
  screen.unmount();

  await openReminders({ services, account: TEST_ACCOUNT });

  expect(services.pushNotifications.remindersByType.has('dailyTest')).toBe(true);
});

it('links to the system settings when the permission is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  const { pushNotifications } = await openReminders();
  pushNotifications.permission.setValue('denied');

  await setSwitch('Testul zilei');
  await pressButton('Deschide setările');

  expect(openSettings).toHaveBeenCalled();
});

it('opens the screen of the reminder that started the app', async () => {
  const services = createTestServices();
  services.pushNotifications.emitMessage({ type: 'competition' });

  await renderApp({ services, subjects: SUBJECTS });

  expect(await screen.findByText('Pentru concurs ai nevoie de cont')).toBeOnTheScreen();
});
