const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Sentry's session replay for browsers would add 200 kB that a phone never runs.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// inlineRem defaults to 14, which would shrink every spacing token by an eighth.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
