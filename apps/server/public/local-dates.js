/* global document */

// The server renders dates in UTC. The app shows them in the device's time zone, so the page does too.
const { lang } = document.documentElement;
const locale = navigator.languages.find((tag) => tag.startsWith(`${lang}-`)) ?? lang;
const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long' });
for (const element of document.querySelectorAll('time')) {
  element.textContent = dateFormat.format(new Date(element.dateTime));
}
