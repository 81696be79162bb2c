import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fact, paragraph, strong, table } from '../src/exports/bundle/pdf/blocks.js';
import { loadFonts } from '../src/exports/bundle/pdf/fonts.js';
import { renderPages } from '../src/exports/bundle/pdf/pages.js';
import { expenses, risk, time } from '../src/exports/bundle/pdf/resources.js';
import { ADDED_CHARACTERS, createTypesetter } from '../src/exports/bundle/pdf/typeset.js';
import { textOfPdf } from './support/bundle.js';
import { LEFT_TO_RIGHT, RIGHT_TO_LEFT } from './support/scripts.js';

const SEEDED = { seed: 20270106, numRuns: 12 };

const printed = async (rows) => textOfPdf(await renderPages(rows, { footer: 'Footer', info: {} }));

// Each line as its glyphs stand on the page from left to right, with every character one unit wide.
const linesOf = async (text, width = Infinity) => {
  const { regular: fonts } = await loadFonts({ regular: text + ADDED_CHARACTERS, bold: '' });
  const glyphsOf = (run) => String.fromCodePoint(...run.font.layout(run.text).glyphs.flatMap(({ codePoints }) => codePoints));
  return createTypesetter(fonts, (run) => [...run].length)(text, width).map(({ runs }) => runs.map(glyphsOf).join('').replaceAll('\u2060', ''));
};

const backwards = (text) => [...text].reverse().join('');

test('Hebrew and Arabic run from the right, with their numbers from the left and their brackets turned', async () => {
  assert.deepEqual(await linesOf('Met שרה כהן today'), [`Met ${backwards('שרה כהן')} today`]);
  assert.deepEqual(await linesOf('שער 12 (צפון)'), [`(${backwards('צפון')}) 12 ${backwards('שער')}`]);
  assert.deepEqual(await linesOf('שער\u3000 שני\u3000', 4), [backwards('שער'), backwards('שני')]);
  assert.deepEqual(await linesOf('رقم ١٢٣'), [`١٢٣ ${backwards('رقم')}`]);
  assert.deepEqual(await linesOf('אחת שתיים שלוש', 9), [backwards('אחת שתיים'), backwards('שלוש')]);
});

test('lines break between words and between ideographs, and inside a word only if it is too long', async () => {
  assert.deepEqual(await linesOf('north gate open\n\nlocked', 10), ['north gate', 'open', '', 'locked']);
  assert.deepEqual(await linesOf('田中田中田', 2), ['田中', '田中', '田']);
  assert.deepEqual(await linesOf('0123456789', 4), ['0123', '4567', '89']);
});

test('a character that the fonts lack, or that would be unseen, shows its code point', async () => {
  assert.deepEqual(await linesOf('a👍b\u202ec\u0007\u200b'), ['a[U+1F44D]b[U+202E]c[U+0007][U+200B]']);
});

test('every living script is printed in its own letters, and can be copied in the order in which it was typed', async () => {
  const letters = (text) => text.normalize('NFKC').replaceAll(' ', '');
  const samples = Object.values(LEFT_TO_RIGHT);
  const text = await printed(samples.map((sample) => paragraph(sample, strong(sample))));
  for (const sample of samples) assert.ok(letters(text).includes(letters(sample).repeat(2)), `"${sample}" is not in: ${text}`);
  for (const sample of Object.values(RIGHT_TO_LEFT)) assert.deepEqual(await linesOf(sample), [backwards(sample)]);
});

test('a vowel that is written before its consonant is drawn there, and stacked consonants become one sign', async () => {
  const { regular: fonts } = await loadFonts({ regular: 'কিক্ষ မေ ខែ', bold: '' });
  const glyphsOf = (text) =>
    fonts
      .get(text[0])[0]
      .layout(text)
      .glyphs.map(({ id }) => parseInt(id, 10));
  for (const syllable of ['কি', 'မေ', 'ខែ']) assert.equal(glyphsOf(syllable)[1], glyphsOf(syllable[0])[0], syllable);
  assert.equal(glyphsOf('ক্ষ').length, 1);
});

test('Thai and Khmer, which put no spaces between words, break between words all the same', async () => {
  assert.deepEqual(await linesOf('เปิดประตูโรงงาน', 7), ['เปิด', 'ประตู', 'โรงงาน']);
  assert.deepEqual(await linesOf('ចោរ\u200bលួច', 5), ['ចោរ', 'លួច']);
});

test('text in any script is set without a failure or an empty glyph', () => {
  const block = (first, last) => fc.integer({ min: first, max: last }).map((code) => String.fromCodePoint(code));
  const blocks = [block(0x20, 0x52f), block(0x590, 0x7ff), block(0x900, 0x1cff), block(0x2000, 0x22ff), block(0x3000, 0x30ff), block(0xfb00, 0xfeff)];
  const text = fc.oneof(...[...blocks, fc.oneof(...blocks), 'binary'].map((unit) => fc.string({ unit, minLength: 20, maxLength: 40 })));
  return fc.assert(
    fc.asyncProperty(text, async (typed) => {
      const { regular: fonts } = await loadFonts({ regular: typed + ADDED_CHARACTERS, bold: '' });
      for (const run of createTypesetter(fonts, ({ length }) => length)(typed, 30).flatMap(({ runs }) => runs)) {
        assert.ok(run.font.layout(run.text).glyphs.every(({ id }) => parseInt(id, 10) !== 0));
      }
      assert.match(await printed([paragraph(typed, strong(typed), 'The end')]), /The end/);
    }),
    SEEDED
  );
});

test('a long text runs on over pages with nothing lost, and a long table repeats its head', async () => {
  const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
  assert.deepEqual((await printed([fact('Story', words.join(' '))])).match(/\bw\d+/g), words);
  const cells = words.slice(0, 50).map((word) => [word]);
  assert.match(await printed(table([['Heading', 1]], cells)), /^Heading w0 .* Page 1 of 2 Heading w\d+ .* w49 Footer Page 2 of 2$/);
});

test('totals of time and money are exact, by currency, and leave out what was voided', async () => {
  const created = (entity, entityId, after) => ({ entity, entityId, at: 'noon', after: { memberId: 'Olu', category: 'repair', ...after } });
  const voided = (entity, entityId) => ({ entity, entityId, after: { voidedAt: 'dusk', voidedBy: 'Dana', voidReason: 'entered twice' } });
  const spent = (id, amount, currency) => created('expense', id, { amount, currency, date: '2027-01-05' });
  const history = [
    ...[45, 50, 600].map((minutes, index) => created('time', index, { minutes, workedAt: '2027-01-05T12:00:00.000Z' })),
    ...[spent(3, '0.10', 'EUR'), spent(4, '0.20', 'EUR'), spent(5, '900', 'JPY'), spent(6, '7.00', 'EUR')],
    ...[voided('time', 2), voided('expense', 6)],
    created('risk', 7, { likelihood: 4, impact: 5, score: 20, level: 'extreme', mitigation: 'Fit bollards', assessedBy: 'Ivo', assessedAt: 'noon' }),
  ];
  const file = { history, zone: 'UTC', media: [], nameOf: (name) => name, when: (moment) => moment };
  const text = await printed([time, expenses, risk].flatMap((rowsOf) => rowsOf(file)));
  for (const phrase of ['Total 1 h 35 min', 'Total in EUR 0.30 EUR', 'Total in JPY 900 JPY', 'Dana, dusk: entered twice', '7.00 EUR']) {
    assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`);
  }
  assert.match(text, /Extreme risk: likelihood 4 × impact 5 = 20 Fit bollards/);
});
