import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readNumber } from './number.js';

test("a typed number is read by the device's locale", () => {
  const cases = [
    ['12,5', 'de-DE', '12.5'],
    [' 12.5 ', 'en-US', '12.5'],
    [' 12.5 ', 'de_DE', '12.5'],
    ['1,250.00', 'en-US', '1250.00'],
    ['1,250.00', 'de-DE', '1250.00'],
    ['1.250,00', 'en-US', '1250.00'],
    ['1,250', 'en-US', '1250'],
    ['1,250', 'fr-FR', '1.250'],
    ['1\u202f250,5', 'fr-FR', '1250.5'],
    ['1’250.50', 'de-CH', '1250.50'],
    ['12,34,567', 'en-IN', '1234567'],
    ['١٢٫٥', 'ar-EG', '12.5'],
    ['１２．５', 'ja-JP', '12.5'],
    ['−.5', 'en-GB', '-0.5'],
    ['007.', 'en-GB', '7'],
    ['-0', 'en-GB', '0'],
  ];
  for (const [typed, locale, decimal] of cases)
    assert.deepEqual(readNumber(typed, locale), { value: Number(decimal), decimal }, `${typed} in ${locale}`);
});

test('text that could be read as another number is refused with the cause', () => {
  const cases = [
    ['12,5', 'en-US', /point for decimals/],
    ['0,250', 'en-US', /point for decimals/],
    ['1.250', 'de-DE', /two numbers. Write 1250 or 1,250/],
    ['1.2.3', 'en-US', /one point/],
    ['12 5', 'fr-FR', /one comma/],
    ['1234567890123456', 'en-US', /15 digits/],
    ...['', '-', '1e3', '0x10', '$5', '12 kg', '10²', '½', null].map((typed) => [typed, 'en-US', /Enter a number/]),
  ];
  for (const [typed, locale, cause] of cases) assert.match(readNumber(typed, locale).error ?? '', cause, `${typed} in ${locale}`);
});

test('a number as its own locale writes it is never read as another', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'pt-BR', 'ar-EG', 'fa-IR', 'bn-BD', 'he-IL');
  const property = fc.property(fc.integer(), fc.integer({ min: 0, max: 3 }), locales, (units, places, locale) => {
    const number = units / 10 ** places;
    const { value, error } = readNumber(new Intl.NumberFormat(locale).format(number), locale);
    if (error) assert.match(error, /two numbers/);
    else assert.equal(value, number);
  });
  fc.assert(property, { seed: 12, numRuns: 1000 });
});
