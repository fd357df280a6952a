export const account = {
  signIn: 'Sign in',
  haveAccount: 'I already have an account',
  guest: {
    title: 'Studying as a guest',
    subtitle: 'Your progress is on this device only',
    message:
      'A free account keeps it on your phone, your tablet and the web. You lose none of your work.',
    action: 'Sign in or create an account',
  },
  signedIn: { title: 'Your account' },
  expired: 'Your sign-in has expired. Your data is kept.',
  switching: 'Getting the app ready…',
  changes: {
    signedIn: 'You are signed in.',
    signedOut: 'You are signed out.',
    deleted: 'Your account has been deleted.',
  },
  signInStatuses: {
    opening: {
      title: 'Continue in the browser',
      message: 'We are opening the secure sign-in page.',
    },
    completing: {
      title: 'Signing you in…',
      message: 'Everything you have done so far stays yours.',
    },
    cancelled: {
      title: 'You did not sign in',
      message: 'You closed the sign-in page. Keep studying, or try again.',
    },
    refused: {
      title: 'Sign-in was refused',
      message: 'The sign-in link has expired or was already used. Your progress is untouched.',
    },
    unreachable: {
      title: 'We cannot connect',
      message: 'You need a connection to sign in. Until then, you can keep studying.',
    },
    failed: {
      title: 'Sign-in failed',
      message: 'Something went wrong, but your progress is untouched.',
    },
  },
  pleaseWait: 'Wait',
  notNow: 'Not now',
  retry: 'Try again',
  firstSync: {
    title: 'Fetching your progress…',
    message: 'Your subjects, cards and answers are on their way.',
    failed:
      'We could not fetch your progress yet. You can choose subjects now: those in your account are added to them.',
    empty: 'This account has no subjects yet. Choose them below.',
  },
  dataSection: 'Your data',
  export: {
    title: 'Export data',
    subtitle: 'All your work, in one JSON file',
    incomplete: 'The server did not respond, so the file has only the data on this device.',
    failed: 'Could not export your data. Try again.',
  },
  signOut: {
    title: 'Sign out',
    subtitle: 'Synced work stays in your account',
    question: 'Sign out?',
    message: 'The account’s data is removed from this device. It returns when you sign in again.',
    confirm: 'Sign out',
    pendingQuestion: 'You have unsent changes',
    pendingMessage_one:
      'One change has not reached your account and is lost if you sign out now. To keep it, sync first.',
    pendingMessage_other:
      '{{count}} changes have not reached your account and are lost if you sign out now. To keep them, sync first.',
    deviceOnlyMessage: 'If you sign out, you lose what is only on this device: {{workList}}.',
    deviceOnlyKinds: {
      correctionPhotos: 'photos not sent for correction',
      tutorQuestions: 'unsent questions for the tutor',
      generationNotes: 'text prepared for cards',
      generatedCards: 'unsaved generated cards',
      competitionAnswers: 'unsent competition answers',
    },
    pendingConfirm: 'Sign out anyway',
    failed: 'Could not sign out. Try again.',
  },
  deletion: {
    title: 'Delete account',
    subtitle: 'Permanently, with all its data',
    heading: 'Deletion is permanent',
    message: 'You will not be able to recover the account {{email}}.',
    data: {
      title: 'Everything in the account is deleted',
      body: 'Progress, notes, cards, simulations, corrections, photos and your place in the ranking.',
    },
    timing: {
      title: 'From this device, at once',
      body: 'From the server, usually at once too, and within 30 days at most.',
    },
    subscription: {
      title: 'A subscription does not stop by itself',
      body: 'If you have Premium, cancel it in the App Store or Google Play.',
    },
    guestMessage: 'To delete an account, sign in to it first.',
    action: 'Delete my account',
    question: 'Delete the account for good?',
    warning:
      'You cannot undo this. If you have Premium, cancel it separately in the App Store or Google Play.',
    confirm: 'Yes, delete',
    failureTitle: 'The deletion was not confirmed',
    offline: 'You need a connection to delete your account. Connect and try again.',
    failed: 'Something went wrong. Try again in a few minutes.',
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'What we store, where and for how long',
    heading: 'Your data is yours',
    summary:
      'We use it only to help you study. We do not sell it, show advertising or track you in other apps.',
    device: {
      title: 'Without an account',
      body: 'Your subjects, settings, answers, notes and cards stay on your device. When you open online content, the server sees your IP address, as any website does.',
    },
    account: {
      title: 'With an account',
      body: 'We store your email address and a copy of your progress in Google Firebase, so that you have them on any device. Only Google’s sign-in service receives your password, and it may process data outside the European Union. Other students cannot read your data.',
    },
    simulations: {
      title: 'Simulations',
      body: 'We store your answers, the start and submission times, your self-assessment and your scores.',
    },
    premium: {
      title: 'Premium',
      body: 'The texts, photos, notes and questions that you send are processed by an artificial intelligence model. We store the photos, transcripts, corrections, tutor conversations and the number of corrections each month.\n\nThe App Store or Google Play tells us the purchase id and when the subscription ends. We never see your bank card.',
    },
    competition: {
      title: 'The weekly competition',
      body: 'We store your answers. Signed-in students see the nickname that you choose, your score and the submission time, never your email address.',
    },
    reports: {
      title: 'Reported mistakes',
      body: 'With an account, we store what you reported, your message and the time, until you delete the account. The content team reads them without your email address. Without an account, the app does not store the report.',
    },
    reminders: {
      title: 'Reminders and crash reports',
      body: 'Reminders are scheduled on your device. After an error, we send its type, the app and system versions and the device model through Sentry, with nothing that you wrote.',
    },
    control: {
      title: 'You decide',
      body: 'We keep your data while you have an account. In Profile you can export it or delete the account. It then leaves the device at once, and the server within 30 days.',
    },
  },
};
