export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/layouts/RootLayout';

// A sheet or modal that a link opens gets the tabs underneath it.
export const unstable_settings = { anchor: '(tabs)' };
