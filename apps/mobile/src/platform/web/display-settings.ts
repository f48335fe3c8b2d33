import type { DisplaySettings } from '@pet-records/domain/schemas/settings';
import countryToCurrency from 'country-to-currency';

/** A browser reports only a language tag, so every default derives from its likely region. */
export function getDisplaySettings(): DisplaySettings {
  const locale = navigator.language;
  const { region = 'US' } = new Intl.Locale(locale).maximize();
  const currencyCodes: Record<string, string | undefined> = countryToCurrency;
  const currencyParts = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCodes[region] ?? 'USD',
    currencyDisplay: 'narrowSymbol',
  }).formatToParts(1);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    clock: hour12 ? '12h' : '24h',
    weightUnit: region === 'US' ? 'lb' : 'kg',
    currency: currencyParts.find((part) => part.type === 'currency')?.value ?? '$',
  };
}
