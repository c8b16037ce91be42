export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { RootLayout as default } from '@/shell/RootLayout';

// A screen that a link or a push opens has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
