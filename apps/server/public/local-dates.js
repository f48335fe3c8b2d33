/* global document */

// The server renders dates in UTC. The app shows them in the device's time zone, so the page does too.
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'long' });
for (const element of document.querySelectorAll('time')) {
  element.textContent = dateFormat.format(new Date(element.dateTime));
}
