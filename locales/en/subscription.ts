export const subscription = {
  title: 'Subscription',
  planName: 'Spor la Bac Premium',
  activeTitle: 'Premium is active',
  period: 'a month',
  monthlyPlan: 'A monthly subscription. Cancel any time.',
  statuses: {
    free: 'Graded corrections and a tutor',
    expired: 'The subscription has expired',
    renewalUnknown: 'The renewal is not confirmed yet',
    renews: 'Renews on {{date}}',
    ends: 'Valid until {{date}}',
  },
  benefits: {
    correction: {
      title: 'Unlimited corrections',
      description: 'Points for each requirement of the scale',
    },
    handwriting: { title: 'Handwritten work', description: 'Take a photo and we transcribe it' },
    tutor: { title: 'A tutor who explains', description: 'Learn where and why you lost points' },
    generation: {
      title: 'Cards from your notes',
      description: 'Paste the text and pick what to keep',
    },
  },
  purchase: 'Subscribe',
  loadingPrice: 'Getting the price…',
  renewalTerms: 'Renews automatically at {{priceText}} a month. Cancel any time in {{storeName}}.',
  restore: 'Restore subscription',
  alreadyPurchased: 'I already have Premium',
  activate: 'Activate now',
  retry: 'Try again',
  manage: 'Manage in {{storeName}}',
  terms: 'Terms of use',
  privacy: 'Privacy',
  success: {
    title: 'You have Premium. Happy writing!',
    message:
      'Corrections, the tutor, transcription and cards from notes are ready on all your devices.',
    action: 'Continue with Premium',
  },
  notices: {
    cancelled: {
      title: 'You cancelled the payment',
      message: 'You paid nothing. You can subscribe any time.',
    },
    failed: {
      title: 'That did not work',
      message: 'Try again. If it keeps happening, check the payment method of your store account.',
    },
    offline: {
      title: 'Available online',
      message: 'The subscription needs the internet. Lessons and cards work without it.',
    },
    pending: {
      title: 'The payment awaits approval',
      message:
        'Premium starts by itself once a parent or the bank approves it. Until then, you can keep studying.',
    },
    unverified: {
      title: 'Your payment is safe',
      message:
        'We could not activate Premium yet. We retry automatically while you are online, and you do not pay again.',
    },
    otherAccount: {
      title: 'The subscription belongs to another account',
      message: 'To use it, sign in to the Spor la Bac account that bought it.',
    },
    noSubscription: {
      title: 'We found no active subscription',
      message: 'Check that you use the account that bought it, here and in the store.',
    },
    storeUnavailable: {
      title: 'The store is not responding',
      message:
        'We could not get the price. Check that you are signed in to the store, and try again.',
    },
    expired: {
      title: 'Your subscription has expired',
      message: 'Your past corrections stay yours. Subscribe again to get new ones.',
    },
    renewalUnknown: {
      title: 'Checking the renewal',
      message:
        'If the subscription renewed, Premium returns once we reach the store. You do not pay twice.',
    },
    noStore: {
      title: 'Subscribe on your phone',
      message:
        'Buy Premium in the Spor la Bac app from the App Store or Google Play. With the same account, you have it here too.',
    },
  },
  questions: {
    free: {
      question: 'What stays free?',
      answer:
        'Lessons, grids, flashcards and simulations. No advertising, with or without Premium.',
    },
    renewal: {
      question: 'How do I cancel?',
      answer:
        'In your app store, at least 24 hours before the renewal. You keep Premium until the end of the paid month, and can read your corrections afterwards too.',
    },
    grading: {
      question: 'Who corrects my work?',
      answer:
        'An artificial intelligence model, by the grading scale of the exercise. It can be wrong, so the score is a guide.',
    },
    devices: {
      question: 'Does it work on several devices?',
      answer: 'Yes. Premium belongs to your account, on your phone, your tablet and the web.',
    },
  },
};
