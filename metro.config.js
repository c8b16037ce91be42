const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// inlineRem defaults to 14, which would shrink every spacing token by an eighth.
module.exports = withNativeWind(getSentryExpoConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
