import { memoizeByValue } from '../../utilities/memoize';

function getMonthKey(name: string): string {
  return name.toLowerCase().replace('.', '');
}

const indexMonthNames = memoizeByValue((locale: string) => {
  const months = new Map([['sept', 9]]);
  for (const language of [locale, 'en-US']) {
    for (const style of ['long', 'short'] as const) {
      const monthFormat = new Intl.DateTimeFormat(language, { month: style, calendar: 'gregory' });
      for (let month = 1; month <= 12; month += 1) {
        months.set(getMonthKey(monthFormat.format(new Date(2000, month - 1, 15))), month);
      }
    }
  }
  return months;
});

/** The month in [1, 12] that `name` denotes in English or in the language of `locale`. */
export function findMonth(name: string, locale: string): number | undefined {
  return indexMonthNames(locale).get(getMonthKey(name));
}
