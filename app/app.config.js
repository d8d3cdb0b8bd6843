const { withEntitlementsPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const applicationId = process.env.APPLICATION_ID || 'app.flashcardvocabularymaker';
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Expo resolves paths from the project root. This one is valid from both `app/` and `dev/`. */
const ASSETS = '../app/assets';
const colors = { accent: '#2447B8', lightPage: '#FAF8F4', darkPage: '#14161B' };

/** expo-notifications always adds the push entitlement, but the daily reminder is a local notification. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

const plugins = [
  // Mods run in reverse order, so this must precede expo-notifications.
  removePushEntitlement,
  ['expo-router', { sitemap: false }],
  '@react-native-community/datetimepicker',
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  [
    'expo-localization',
    {
      supportedLocales: ['en', 'ja', 'zh-Hans', 'zh-Hant', 'ko', 'es', 'fr', 'de', 'pt', 'ar'],
      // The layout's direction follows the interface language through a style, not the system language.
      supportsRTL: false,
    },
  ],
  ['expo-notifications', { icon: `${ASSETS}/notificationIcon.png`, color: colors.accent }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-sharing',
    {
      ios: { enabled: true, appGroupId: `group.${applicationId}`, activationRule: { supportsText: true } },
      android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: `${ASSETS}/splash.png`,
      imageWidth: 144,
      backgroundColor: colors.lightPage,
      dark: { image: `${ASSETS}/splash.png`, backgroundColor: colors.darkPage },
    },
  ],
];

if (googleIosClientId) {
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

// This plugin uploads source maps, and fails a release build that has no token.
if (process.env.SENTRY_AUTH_TOKEN) {
  const options = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  plugins.push(['@sentry/react-native/expo', options]);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Flashcard Vocabulary Maker',
  slug: 'flashcard-vocabulary-maker',
  version,
  scheme: 'flashcards',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  primaryColor: colors.accent,
  icon: `${ASSETS}/icon.png`,
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: `${ASSETS}/adaptiveIcon.png`,
      monochromeImage: `${ASSETS}/monochromeIcon.png`,
      backgroundColor: colors.accent,
    },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: '../app/public/icons/icon192.png',
    themeColor: colors.lightPage,
    description: 'Look a word up, save it with one tap, and remember it.',
  },
  plugins,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};
