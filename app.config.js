const { version } = require('./package.json');

const APPLICATION_ID = 'ro.sporlabac.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 2;
const BRAND_COLOR = '#4B32AF';

/** Declared by the native template or by a dependency, for a feature that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The system photo picker needs none of these.
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  // The IP address lookup of expo-network.
  'android.permission.ACCESS_WIFI_STATE',
  // React Native's debug overlay.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Launcher badges, from the ShortcutBadger library of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Repeats the dependencies' manifests, which Apple does not read from statically linked pods. */
const IOS_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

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
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ro',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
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
