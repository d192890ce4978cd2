export const MAX_CENTS = 100_000_000;

export type ParsedAmount = { cents: number | null } | { problem: string };

export const amountFormat = (locale?: string): Intl.NumberFormat =>
  new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });

const deviceFormat = amountFormat();

export const formatAmount = (cents: number, format = deviceFormat): string =>
  format.format(cents / 100);

export function formatMoney(cents: number, symbol: string): string {
  const endsInLetter = /[A-Za-zÀ-ӿ.]$/.test(symbol);
  return `${symbol}${endsInLetter ? '\u00a0' : ''}${formatAmount(cents)}`;
}

// The zero of each numbering system that a phone's locale or keypad can produce.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040, 0x1c50];

export function toWesternDigits(text: string): string {
  return text.normalize('NFKC').replace(/[^ -~]/g, (char) => {
    const code = char.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    if (zero !== undefined) return String(code - zero);
    return { '٫': '.', '٬': ' ', '’': "'" }[char] ?? char;
  });
}

function withoutCurrency(text: string, symbol: string): string {
  const own = symbol.normalize('NFKC').toLowerCase();
  let rest = text.trim().toLowerCase();
  // A symbol such as "1" or "." would take part of the amount with it.
  if (/[^\d.,\s-]/.test(own)) {
    if (rest.startsWith(own)) rest = rest.slice(own.length);
    else if (rest.endsWith(own)) rest = rest.slice(0, -own.length);
  }
  // "50¢" is not 50.00, so the cent sign stays and is refused.
  return rest.replace(/^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/u, '').trim();
}

// Whole units, plain or grouped (1,234,567 or 12,34,567), then up to two decimals or ",-".
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:([., '])\d{2,3}(?:\2\d{2,3})*)?)(?:([.,])(\d{0,2}|-{1,2}))?$/;

/** Reads an amount as people type it. The locale decides only what "1,200" and "1.200" mean. */
export function parseAmount(typed: string, symbol: string, format = deviceFormat): ParsedAmount {
  if (typed.trim() === '') return { cents: null };
  const text = withoutCurrency(toWesternDigits(typed), symbol);
  const example = formatAmount(1250, format);
  const unreadable = { problem: `That is not an amount. Use digits only, such as ${example}.` };
  const tooPrecise = { problem: `Use at most two decimal places, such as ${example}.` };

  if (/^[-−–(]/.test(text)) return { problem: 'The value cannot be negative.' };
  const parts = /\d/.test(text) ? AMOUNT.exec(text) : null;
  if (!parts) return /^[\d., ']*[.,]\d{3,}$/.test(text) ? tooPrecise : unreadable;

  const [, units = '', groupMark, decimalMark, decimals = ''] = parts;
  if (groupMark) {
    if (groupMark === decimalMark || !/\D\d{3}$/.test(units)) return unreadable;
    const localDecimalMark = toWesternDigits(example).charAt(2);
    const loneMark = !decimalMark && units.split(groupMark).length === 2;
    if (loneMark && groupMark === localDecimalMark) return tooPrecise;
  }

  const cents = Number(units.replace(/\D/g, '') + decimals.replace(/-/g, '').padEnd(2, '0'));
  return cents > MAX_CENTS
    ? { problem: `The value can be at most ${formatAmount(MAX_CENTS, format)}.` }
    : { cents };
}
