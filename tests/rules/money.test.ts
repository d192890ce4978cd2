import * as fc from 'fast-check';
import {
  amountFormat,
  formatAmount,
  formatMoney,
  MAX_CENTS,
  parseAmount,
} from '@/shared/lib/money';
import { SEEDED } from '../support/seeded';

const parse = (text, locale = 'en-US', symbol = '$') =>
  parseAmount(text, symbol, amountFormat(locale));
const LOCALES = [
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'sv-SE',
  'es-ES',
  'mr-IN',
  'my-MM',
];

test.each([
  ['15', 1500],
  ['12,50', 1250],
  ['12.5', 1250],
  ['19.99', 1999],
  ['$ 8', 800],
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ['0', 0],
  ['', null],
  ['  ', null],
  ['.5', 50],
  ['7.', 700],
  ['8 €', 800],
  ['15,-', 1500],
  ['1 200,50', 120050],
  ['１２．５', 1250],
  ['007', 700],
  ['1,000,000', MAX_CENTS],
  ['1.000.000', MAX_CENTS],
])('%j is %j cents wherever it is typed', (text, cents) => {
  for (const locale of LOCALES) expect(parse(text, locale)).toEqual({ cents });
});

test.each([
  ['1,200', 'en-US'],
  ['1.200', 'de-DE'],
])('%s in %s is twelve hundred', (text, locale) => {
  expect(parse(text, locale)).toEqual({ cents: 120000 });
});

test.each([
  ['1.200', 'en-US', /two decimal places/],
  ['1,200', 'de-DE', /two decimal places/],
  ['0,125', 'en-US', /two decimal places/],
  ['-3', 'en-US', /negative/],
  ['-$3', 'en-US', /negative/],
  ['$-3', 'en-US', /negative/],
  ['1000000.01', 'en-US', /at most 1,000,000.00/],
  ['9'.repeat(400), 'en-US', /at most/],
  ...['12abc', '1e3', '12 50', '1,2,3', '1.234.56', '$', '.', '50¢', '10-20'].map((text) => [
    text,
    'en-US',
    /not an amount/,
  ]),
])('%s in %s is refused with its cause', (text, locale, cause) => {
  expect(parse(text, locale).problem).toMatch(cause);
});

test('the user’s own symbol may be typed, unless it could be part of a number', () => {
  expect(parse('120 KR', 'sv-SE', 'kr')).toEqual({ cents: 12000 });
  expect(parse('R$ 5', 'en-US', 'R$')).toEqual({ cents: 500 });
  expect(parse('15', 'en-US', '1')).toEqual({ cents: 1500 });
  expect([formatMoney(500, 'kr'), formatMoney(500, '€')]).toEqual(['kr\u00a05.00', '€5.00']);
});

const anyCents = fc.integer({ min: 0, max: MAX_CENTS });

test('an amount shown back in any locale reads as the same cents', () => {
  fc.assert(
    fc.property(anyCents, fc.constantFrom(...LOCALES), (cents, locale) => {
      expect(parse(formatAmount(cents, amountFormat(locale)), locale)).toEqual({ cents });
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('any text gives a message or whole cents made of exactly its digits', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789.,  -$x'), maxLength: 10 }),
      (text) => {
        const { cents, problem } = parse(text);
        if (problem !== undefined) return expect(problem).toMatch(/\.$/);
        if (cents === null) return expect(text.trim()).toBe('');
        const digits = Number(text.replace(/\D/g, ''));
        expect([digits, digits * 10, digits * 100]).toContain(cents);
        expect(cents).toBeLessThanOrEqual(MAX_CENTS);
      },
    ),
    { ...SEEDED, numRuns: 2000 },
  );
});
