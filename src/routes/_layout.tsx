export { CrashScreen as ErrorBoundary } from '@/screens/root/crash-screen';
export { RootNavigator as default } from '@/screens/root/root-navigator';

/** A screen opened by a link goes back to the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
