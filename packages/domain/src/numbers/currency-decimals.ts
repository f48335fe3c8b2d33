import { roundToDecimals } from './decimal';

// A household stores a symbol or a code, as its devices' locales write it.

/** Yen, won, dong, guaraní and the other currencies whose ISO 4217 minor unit is 0. */
const NO_MINOR_UNIT_PATTERN = /^(JP)?[¥￥]$|[円₩원₫₲]|CFA|^(JPY|KRW|VND|PYG|CLP|ISK|UGX|X[AOP]F)$/i;
/** The dinars of Kuwait, Bahrain, Jordan, Tunisia, Libya and Iraq, and the Omani rial. */
const THOUSANDTHS_PATTERN = /^(KWD|BHD|JOD|TND|LYD|IQD|OMR|[KBJL]D|DT|RO)$|د\.[كبأاتلع]|ر\.ع/i;
/** Where "¥" is the yuan, which has hundredths. */
const YUAN_LOCALE_PATTERN = /^zh\b|-CN\b/;

/** The decimals of an amount in `currency`: 2 for "$", none for "¥" and 3 for "KD". */
export function getCurrencyDecimalCount(currency: string, locale: string): number {
  if (THOUSANDTHS_PATTERN.test(currency)) return 3;
  const isYuan = /^[¥￥]$/.test(currency) && YUAN_LOCALE_PATTERN.test(locale);
  return NO_MINOR_UNIT_PATTERN.test(currency) && !isYuan ? 0 : 2;
}

/** The decimals that show `amount` exactly, since it may date from another currency setting. */
export function chooseAmountDecimalCount(amount: number, currencyDecimalCount: number): number {
  const exactAmount = roundToDecimals(amount, 3);
  const isExact = (count: number): boolean => roundToDecimals(amount, count) === exactAmount;
  return [currencyDecimalCount, 2].find(isExact) ?? 3;
}
