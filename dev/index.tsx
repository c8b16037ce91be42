import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { LogBox } from 'react-native';

// react-native-switch omits this option from its animations.
LogBox.ignoreLogs(['`useNativeDriver` was not specified']);

// With require() the bundler would follow both branches, and native modules fail the web bundle.
const DevelopmentRoot = lazy(() =>
  process.env.EXPO_OS === 'web' ? import('./PreviewRoot') : import('./NativeRoot'),
);

registerRootComponent(() => <DevelopmentRoot />);
