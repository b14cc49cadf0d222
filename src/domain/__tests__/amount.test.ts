import * as fc from 'fast-check';

import { assertProperty } from '../../../test/arbitraries';
import { parseAmount } from '../amount';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const LANGUAGES = Intl.NumberFormat.supportedLocalesOf(
  ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second)),
);
const REGIONAL_LOCALES = [
  'ar-EG',
  'ar-MA',
  'de-AT',
  'de-CH',
  'en-IN',
  'en-ZA',
  'es-MX',
  'fr-CA',
  'fr-CH',
  'pt-PT',
  'ur-IN',
];
/** `hanidec` writes numbers with Han ideographs, which Unicode classes as letters. */
const NUMBERING_SYSTEMS = Intl.supportedValuesOf('numberingSystem').filter(
  (name) => name !== 'hanidec',
);
const SAMPLE_AMOUNTS = [7, 123, 1_667, 60_000, 987_654, 1_000_000, -45_000];

function listMisreadTexts(formatters: readonly Intl.NumberFormat[]): string[] {
  return formatters.flatMap((formatter) =>
    SAMPLE_AMOUNTS.filter((amount) => parseAmount(formatter.format(amount)) !== amount).map(
      (amount) => formatter.format(amount),
    ),
  );
}

describe('parseAmount', () => {
  it.each([
    ['60 000', 60_000],
    ['60,000', 60_000],
    ['60.000', 60_000],
    ["60'000", 60_000],
    ['1,00,000', 100_000],
    ['۱۲۳', 123],
    ['６０，０００', 60_000],
    [' 42\n', 42],
    ['007', 7],
    ['+5', 5],
    ['−5', -5],
    ['-0', 0],
  ])('reads %j as %i', (text, expectedAmount) => {
    expect(parseAmount(text)).toBe(expectedAmount);
  });

  it.each([
    '2.5',
    '1,5',
    '1e3',
    '12abc',
    '',
    ' ',
    '-',
    '--5',
    '0x10',
    '0.500',
    '1,000.000',
    '1,0000',
    '5.',
    '½',
    '²',
    '٢٫٥',
    '٢٫٥٠٠',
    '9007199254740993',
  ])('rejects %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  it('reads the grouping of every language', () => {
    const formatters = [...LANGUAGES, ...REGIONAL_LOCALES].map(
      (locale) => new Intl.NumberFormat(locale),
    );

    expect(listMisreadTexts(formatters)).toEqual([]);
  });

  it('reads the digits of every numbering system', () => {
    const formatters = NUMBERING_SYSTEMS.map((name) => new Intl.NumberFormat(`en-u-nu-${name}`));

    expect(listMisreadTexts(formatters)).toEqual([]);
  });

  it('rejects a number with one or two decimals in any language', () => {
    const decimalArbitrary = fc.record({
      locale: fc.constantFrom(...LANGUAGES, ...REGIONAL_LOCALES),
      hundredths: fc.integer({ min: 1, max: 100_000_000 }),
      minimumFractionDigits: fc.constantFrom(1, 2),
    });
    assertProperty(decimalArbitrary, ({ locale, hundredths, minimumFractionDigits }) => {
      const text = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits });

      expect(parseAmount(text)).toBeNull();
    });
  });
});
