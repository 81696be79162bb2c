const MAX_DIGITS = 15;
const MAX_TYPED = 60;

// The zero of each run of ten digits that phone keypads offer: Arabic, Persian, Devanagari, Bengali, Thai and Burmese.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

const latinDigit = (character) => {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero ? String(code - zero) : character;
};

const simplify = (text) =>
  text
    .replace(/[\uff0b-\uff19]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[\u0660-\u1049]/g, latinDigit)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\u2212\u2013]/g, '-')
    .trim()
    .replace(/[\s'’\u066c]/g, ' ');

/** The decimal mark of a locale such as "de-DE": a point or a comma. */
export const decimalMark = (locale) => (new Intl.NumberFormat(locale?.replace(/_/g, '-')).format(1.5).includes(',') ? ',' : '.');

// In threes, or the Indian way: 12,34,567.
const GROUPED = /^[1-9]\d{0,2}(?:([., ])\d{3}(?:\1\d{3})*)$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

const decimalMarkIn = (digits, localMark) => {
  const marks = digits.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1];
  if (!last || marks.indexOf(last) < marks.length - 1) return null;
  if (last === localMark || marks.length > 1 || digits.includes(' ')) return last;
  // Some keypads offer only a point, whatever the locale.
  return last === '.' ? last : null;
};

/**
 * Reads a typed number by a locale: `{ value, decimal }`, where `decimal` is the exact plain spelling, or `{ error }`.
 * Text that could mean two numbers is refused.
 */
export const readNumber = (text, locale) => {
  const localMark = decimalMark(locale);
  const example = `12${localMark}5`;
  const typed = typeof text === 'string' || typeof text === 'number' ? String(text) : '';
  const [, sign, digits] = /^([+-]?) ?([\d., ]*\d[.,]?)$/.exec(typed.length > MAX_TYPED ? '' : simplify(typed)) ?? [];
  if (!digits) return { error: `Enter a number, such as ${example}.` };

  if (localMark === ',' && /^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    return { error: `This could mean two numbers. Write ${digits.replace('.', '')} or ${digits.replace('.', ',')}.` };
  }
  const mark = decimalMarkIn(digits, localMark);
  const [whole, fraction = ''] = mark ? digits.split(mark) : [digits];
  if (!/^\d*$/.test(fraction) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) {
    return { error: `Use one ${localMark === ',' ? 'comma' : 'point'} for decimals, such as ${example}, and no other separator.` };
  }

  const units = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (units.length + fraction.replace(/0+$/, '').length > MAX_DIGITS) return { error: `Use at most ${MAX_DIGITS} digits.` };
  const size = `${units || '0'}${fraction && `.${fraction}`}`;
  const decimal = sign === '-' && Number(size) !== 0 ? `-${size}` : size;
  return { value: Number(decimal), decimal };
};
