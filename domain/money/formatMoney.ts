import type { Language } from '../language';

// Written by hand because Intl groups Italian thousands differently from phone to phone.
const SEPARATORS = {
  it: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/** Writes a plain decimal such as "1234.5" in the language's notation. */
export function formatDecimal(decimal: string, language: Language) {
  const [whole = '', fraction] = decimal.split('.');
  const separators = SEPARATORS[language];
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fraction ? grouped + separators.decimal + fraction : grouped;
}

/** Cents as a plain decimal, "1234.50", for files and messages. */
export function centsToDecimal(cents: number) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** The figure without its currency, as it stands in an amount field. */
export const formatFigure = (cents: number, language: Language) =>
  formatDecimal(centsToDecimal(cents), language);

export interface MoneyStyle {
  /** Puts a plus before a credit. */
  signed?: boolean;
  /** Leaves ",00" out of a whole amount. */
  compact?: boolean;
}

/** An amount in two runs, so that a balance can draw its cents smaller. */
export function moneyParts(
  cents: number,
  language: Language,
  style: MoneyStyle = {},
) {
  const figure = formatFigure(Math.abs(cents), language);
  const euros = figure.slice(0, -3);
  const decimals = style.compact && cents % 100 === 0 ? '' : figure.slice(-3);
  const sign = cents < 0 ? '−' : style.signed && cents > 0 ? '+' : '';
  return language === 'it'
    ? { major: sign + euros, minor: `${decimals}\u00a0€` }
    : { major: `${sign}€${euros}`, minor: decimals };
}

export function formatMoney(
  cents: number,
  language: Language,
  style?: MoneyStyle,
) {
  const { major, minor } = moneyParts(cents, language, style);
  return major + minor;
}
