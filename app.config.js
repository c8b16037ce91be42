const { version } = require('./package.json');

const BRAND_COLOR = '#0B7A66';
const APPLICATION_ID = 'com.bashirni.app';

const apiUrl = process.env.API_URL;
const sentryDsn = process.env.SENTRY_DSN;
// Share links are served by the API's host, and open the app when it is installed.
const shareHost = apiUrl ? new URL(apiUrl).hostname : undefined;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'بشّرني',
  slug: 'bashirni',
  scheme: 'bashirni',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: shareHost ? [`applinks:${shareHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'ar' },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    // The template and Expo's modules declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // The system's camera app records the sound, under its own permission.
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: shareHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: shareHost, pathPrefix: '/a/' }],
          },
        ]
      : [],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: 'نحتاج صورك لتختار منها صور إعلانك أو الفيديو.',
        cameraPermission: 'نحتاج الكاميرا لتصوّر عقارك أو سيارتك.',
        microphonePermission: 'نحتاج الميكروفون لتسجيل الصوت مع فيديو إعلانك.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    'react-native-compressor',
    // This plugin adds upload steps to the native builds, which fail without Sentry credentials.
    ...(sentryDsn ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { apiUrl, sentryDsn },
};
