export const STORES = {
  appStore: {
    name: 'App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  googlePlay: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
} as const;
