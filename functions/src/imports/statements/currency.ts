const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

const CURRENCY_ALIASES: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
  $: 'USD',
  DOLLAR: 'USD',
  DOLLARO: 'USD',
  DOLLARI: 'USD',
  '£': 'GBP',
  STERLINA: 'GBP',
  STERLINE: 'GBP',
  '¥': 'JPY',
};

const TOKEN_PATTERN = /[€$£¥]|[a-z]+/gi;

function getCurrencyCode(token: string): string | null {
  const name = token.toUpperCase();
  return CURRENCY_CODES.has(name) ? name : (CURRENCY_ALIASES[name] ?? null);
}

/** Splits the first currency code or symbol from `text`: "Importo (EUR)", "$12.50". */
export function extractCurrency(text: string): {currency: string | null; remainder: string} {
  const token = text.match(TOKEN_PATTERN)?.find(getCurrencyCode);
  return token
    ? {currency: getCurrencyCode(token), remainder: text.replace(token, '').trim()}
    : {currency: null, remainder: text};
}
