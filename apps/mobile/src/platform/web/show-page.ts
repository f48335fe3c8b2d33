import { PageBlockedError } from '../../services/billing';
import type { ShowPage } from '../http/billing';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Uses a new tab, so that the app keeps its state and its storage lock. */
export const showPage: ShowPage = async (loadUrl) => {
  const tab = window.open('', '_blank');
  if (!tab) throw new PageBlockedError('window.open returned null');
  // The `noopener` feature would withhold the handle that tells when the tab is closed.
  tab.opener = null;
  try {
    const url = await loadUrl();
    if (!tab.closed) tab.location.replace(url);
  } catch (error) {
    tab.close();
    throw error;
  }
  // A page of another origin sends no event when it closes.
  while (!tab.closed) await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
};
