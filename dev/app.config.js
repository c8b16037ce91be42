const appConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...appConfig,
  icon: '../assets/icon.png',
  android: { package: appConfig.android.package },
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single', lang: 'ar', favicon: '../assets/icon.png' },
};
