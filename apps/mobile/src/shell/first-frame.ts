import { AppState } from 'react-native';

/** For an app that is hidden before it paints. */
const FIRST_FRAME_TIMEOUT_MS = 2000;

interface FirstFrame {
  reportMount: () => void;
  /** Resolves once the mounted app has painted. It is absent if the app starts in the background. */
  waitForFirstFrame?: () => Promise<void>;
}

export function createFirstFrame(): FirstFrame {
  let reportMount = (): void => undefined;
  const mounting = new Promise<void>((resolve) => (reportMount = resolve));
  if (AppState.currentState === 'background') return { reportMount };
  return {
    reportMount,
    waitForFirstFrame: () =>
      new Promise((resolve) => {
        setTimeout(resolve, FIRST_FRAME_TIMEOUT_MS);
        void mounting.then(() => requestAnimationFrame(() => setTimeout(resolve)));
      }),
  };
}
