/** Text reduced to what matters when matching: no letter case, no outer or repeated spaces, one Unicode form. */
export const fold = (text) => text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

/** "high" as "High". */
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 report", "2 reports". */
export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "a, b and c", or with another last word. */
export const listOf = (items, word = 'and') =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${word} ${items[items.length - 1]}`;
