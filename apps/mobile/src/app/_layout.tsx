export { RecoveryScreen as ErrorBoundary } from '../shell/recovery-screen';
export { RootLayout as default } from '../shell/root-layout';

/** Places the tabs beneath a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };
