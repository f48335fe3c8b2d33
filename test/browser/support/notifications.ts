/** Grants the permission. Resolves to a function that lists `[title, body]` of each notification. */
export async function recordNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.createdNotifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.createdNotifications.push(this);
      }
    };
  });
  return () =>
    page.evaluate(() => window.createdNotifications.map(({ title, body }) => [title, body]));
}
