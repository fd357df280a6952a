const { version } = require('./package.json');

const APPLICATION_ID = 'ro.sporlabac.app';
const BRAND_COLOR = '#4B32AF';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Spor la Bac',
  slug: 'spor-la-bac',
  description:
    'Lecții, exerciții și carduri pentru Bacalaureatul din 2027, chiar și fără internet.',
  scheme: 'sporlabac',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'ro' },
  },
  android: {
    package: APPLICATION_ID,
    // The system photo picker needs none of these.
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { favicon: './assets/icon-small.png', lang: 'ro', themeColor: BRAND_COLOR },
  plugins: [
    '@sentry/react-native/expo',
    './plugins/withAsyncStorageSize',
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Folosim camera ca să fotografiezi paginile pe care le trimiți la corectat.',
        photosPermission: 'Deschidem galeria ca să alegi paginile pe care le trimiți la corectat.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};
