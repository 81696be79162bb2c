// What the PDF's sections are made of. Each function gives rows; a row is `{ cells, … }`, and a cell a column of styled texts.

export const COLORS = { text: '#1b2429', muted: '#56626a', green: '#0d5b54', line: '#dfe3e8', card: '#f4f5f8', blue: '#1d5a96', red: '#ae1d20' };

const style = (size, weight, color) => (text) => (text == null || text === false || text === '' ? null : { text: String(text), size, weight, color });

export const title = style(20, 'bold', COLORS.text);
export const body = style(9.5, 'regular', COLORS.text);
export const strong = style(9.5, 'bold', COLORS.text);
export const label = style(8.5, 'bold', COLORS.green);
export const small = style(8, 'regular', COLORS.muted);
export const remark = style(8.5, 'regular', COLORS.blue);
export const warning = style(8.5, 'bold', COLORS.red);

const LABEL_SHARE = 0.28;

/** A cell of some share of the page's width. A plain string is body text. */
export const cell = (share, content, options) => ({
  share,
  texts: [content]
    .flat()
    .map((text) => (typeof text === 'object' ? text : body(text)))
    .filter(Boolean),
  ...options,
});

export const paragraph = (...texts) => ({ cells: [cell(1, texts)] });

export const subheading = (text) => ({ cells: [cell(1, style(10.5, 'bold', COLORS.text)(text))], above: 8, leads: true });

/** A titled section, which says `none` if it has no rows. */
export const section = (heading, rows, none) => [
  { cells: [cell(1, style(13, 'bold', COLORS.green)(heading))], above: 18, leads: true, rule: COLORS.green, bookmark: heading },
  ...(rows.length > 0 ? rows : [paragraph(small(none))]),
];

/** Something small at the left, and what it is about at the right. */
export const entry = (left, ...texts) => ({ cells: [cell(LABEL_SHARE, left), cell(1 - LABEL_SHARE, texts)], rule: COLORS.line });

/** A labelled value. */
export const fact = (name, ...texts) => entry(label(name), ...texts);

/** A table of `columns`, each `[heading, share, align?]`, whose head is repeated on each page. With no `rows` it is nothing. */
export const table = (columns, rows) => {
  const cellsOf = (contents) => columns.map(([, share, align], index) => cell(share, contents[index], { align }));
  const head = { cells: cellsOf(columns.map(([heading]) => label(heading))), leads: true, rule: COLORS.line };
  return rows.length === 0 ? [] : [head, ...rows.map((contents) => ({ cells: cellsOf(contents), head, rule: COLORS.line }))];
};

/** A JPEG, `{ data, width, height }`, as large as suits the page, kept with the row after it. */
export const picture = (image) => ({ cells: [], image, above: 10, leads: true });
