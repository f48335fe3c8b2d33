import { createManualClock, startTestServer } from '../../support/server/test-server';
import { fillFields, getField, NOW, pressControl } from './app-driver';
import { test as base, expect, WEB_EXPORT_DIRECTORY } from './fixtures';

/** Each test has its own server, with an SMTP listener and a clock that the test can move. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async accountServer({}, use) {
    const clock = createManualClock(`${NOW}Z`);
    const webExportDirectory = WEB_EXPORT_DIRECTORY;
    const server = await startTestServer({ clock, useSmtp: true, webExportDirectory });
    await use({ ...server, clock });
    await server.close();
  },
  baseURL: ({ accountServer }, use) => use(accountServer.url),
});

export async function signIn(page, server, email) {
  await fillFields(page, { Email: email });
  await pressControl(page, 'Send code');
  await expect(getField(page, 'Code')).toBeFocused();
  await page.keyboard.type(server.getLatestCode(email));
  await page.keyboard.press('Enter');
}
