// Written here because a CSV library takes twice as long, and guards only the first character of a cell against formulas.

// A spreadsheet reads a cell as a formula if it starts with one of these, also after spaces and in their full-width forms.
const STARTS_FORMULA = /^[\s\u200b]*[-=+@\uff0d\uff1d\uff0b\uff20]|^[\t\r]/;

// Where the list separator is a semicolon, Excel ignores our quotes and starts a new cell after a semicolon or a line break.
const INNER_FORMULA = /([;\t\r\n][ "]*)(?==|[-+@][^\s;]{0,200}[(|])/g;

const NEEDS_QUOTES = /[",;\t\r\n]/;

/** A value as one CSV cell. Text that could be read as a formula gets an apostrophe before it; a number stays a number. */
export const cell = (value) => {
  if (typeof value !== 'string') return value == null ? '' : String(value);
  const text = STARTS_FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replace(INNER_FORMULA, "$1'").replaceAll('"', '""')}"` : text;
};

/** Tells Excel that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

export const END_OF_ROW = '\r\n';
