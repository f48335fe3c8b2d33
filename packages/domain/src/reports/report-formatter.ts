import { getTimePart } from '../calendar/calendar-date';
import { createFormatter, type FormatOptions, type Formatter } from '../formatting/formatter';
import type { Catalog } from '../messages/message-types';
import { preventLineBreaks } from './layout/wrap-text';

/** The formatter of a report in the language of `catalog`. `appOptions` are those of the screens. */
export function createReportFormatter(appOptions: FormatOptions, catalog: Catalog): Formatter {
  // Separators are the reader's: a German vet would take the device's "1,250 mg" for 1.25 mg.
  const locale =
    catalog.language === appOptions.catalog.language ? appOptions.locale : catalog.language;
  const formatter = createFormatter({ ...appOptions, catalog, locale });
  // With no-break spaces, no table cell wraps within a time.
  const formatTime: Formatter['formatTime'] = (time) =>
    preventLineBreaks(formatter.formatTime(time));
  return {
    ...formatter,
    formatTime,
    formatDateTime(dateTime) {
      const time = getTimePart(dateTime);
      return formatter
        .formatDateTime(dateTime)
        .replace(formatter.formatTime(time), formatTime(time));
    },
  };
}
