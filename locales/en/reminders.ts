export const reminders = {
  title: 'Reminders',
  subtitle: 'Choose what we remind you of, and when',
  earlierHour: 'One hour earlier',
  laterHour: 'One hour later',
  saveFailure: 'We could not save the reminder. Try again.',
  intro: {
    title: 'A little every day',
    message: 'We remind you only of what you choose, on this device, even offline.',
  },
  types: {
    dueCards: { title: 'Due cards', subtitle: 'At {{time}}, only on days when cards are due' },
    dailyTest: { title: 'Daily test', subtitle: 'Geography, every morning at {{time}}' },
    competition: { title: 'Weekly competition', subtitle: 'Romanian, on Mondays at {{time}}' },
  },
  notifications: {
    dueCards: { title: 'Time for your cards', body: 'Got a few minutes? Check on your reviews.' },
    dailyTest: { title: 'The daily test is ready', body: 'Ten Geography questions are waiting.' },
    competition: {
      title: 'A new competition has started',
      body: 'Ten Romanian questions, until Sunday evening.',
    },
  },
  denied: {
    title: 'Notifications are off',
    message: 'Allow them for Spor la Bac in your phone’s settings, then switch the reminder on.',
    action: 'Open settings',
  },
  unsupported: {
    title: 'Reminders work on a phone',
    message: 'A browser cannot schedule notifications. Switch them on in the Android or iOS app.',
    action: 'Got it',
  },
};
