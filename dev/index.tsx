import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';

// With require() the bundler would follow both branches, and native modules fail the web bundle.
const DevelopmentRoot = lazy(() =>
  process.env.EXPO_OS === 'web' ? import('./PreviewRoot') : import('./NativeRoot'),
);

registerRootComponent(() => <DevelopmentRoot />);
