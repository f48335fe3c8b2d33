/** Two-digit years below it are in the 2000s, the others in the 1900s. */
const CENTURY_PIVOT = 50;
const BUDDHIST_ERA_OFFSET = 543;
/** In Thailand, two-digit years from it on are Buddhist: 43 is 2543, which is 2000. */
const BUDDHIST_PIVOT = 43;
const MIN_BUDDHIST_YEAR = 2400;
/** Groups: Reiwa, year. The other era is Heisei. */
const JAPANESE_ERA_PATTERN = /^(?:(令和|R)|平成|H) ?(\d\d?|元)(?=[年./-])/;

/** The Gregorian year that `digits` denote in `locale`. */
export function parseYear(digits: string, locale: string): number {
  const year = Number(digits);
  const isThai = /^th\b|-TH\b/.test(locale);
  if (digits.length !== 2) {
    return isThai && year >= MIN_BUDDHIST_YEAR ? year - BUDDHIST_ERA_OFFSET : year;
  }
  if (isThai && year >= BUDDHIST_PIVOT) return 2500 + year - BUDDHIST_ERA_OFFSET;
  return (year < CENTURY_PIVOT ? 2000 : 1900) + year;
}

/** Replaces a leading Japanese era year, as in 令和8年 and R8.3.25, with the Gregorian one. */
export function replaceEraYear(text: string): string {
  return text.replace(JAPANESE_ERA_PATTERN, (_match, reiwa: string | undefined, year: string) =>
    String((reiwa ? 2018 : 1988) + (Number(year) || 1)),
  );
}
