// Lays rows out on A4 pages.
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { cell, COLORS, small } from './blocks.js';
import { loadFonts } from './fonts.js';
import { drawRun } from './runs.js';
import { ADDED_CHARACTERS, createTypesetter } from './typeset.js';

const PAGE = { width: 595.28, height: 841.89, left: 54, top: 54, bottom: 780, footer: 798 };
const WIDTH = PAGE.width - 2 * PAGE.left;
const [GUTTER, PADDING, LEADING, PICTURE_HEIGHT] = [12, 4, 1.42, 270];
// A row up to this tall moves whole to the next page. A taller one is split.
const KEPT_WHOLE = 110;

const textsOf = (rows, weight) => {
  const texts = rows.flatMap(({ cells }) => cells.flatMap(({ texts }) => texts));
  return texts.reduce((all, text) => (text.weight === weight ? all + text.text : all), ADDED_CHARACTERS);
};

const typesettersFor = (doc, fonts) => {
  const made = {};
  return (weight, size) =>
    (made[`${weight} ${size}`] ??= createTypesetter(fonts[weight], (run, font) => doc.font(font).fontSize(size).widthOfString(run)));
};

const measured = (typesetterOf, row) => {
  let x = PAGE.left;
  const cells = row.cells.map(({ share, texts, align }, index) => {
    const [left, width] = [x, share * WIDTH - (index < row.cells.length - 1 ? GUTTER : 0)];
    x += share * WIDTH;
    return texts.flatMap(({ text, size, weight, color }) => {
      const typeset = typesetterOf(weight, size);
      return typeset(text, width).map((line) => {
        return { runs: line.runs, size, color, height: size * LEADING, x: align === 'right' ? left + width - line.width : left };
      });
    });
  });
  const heightOf = (lines) => lines.reduce((sum, line) => sum + line.height, 0);
  const scale = row.image && Math.min(WIDTH / row.image.width, PICTURE_HEIGHT / row.image.height, 1);
  const height = (row.image ? row.image.height * scale : Math.max(...cells.map(heightOf))) + 2 * PADDING;
  return { ...row, cells, scale, height, above: row.above ?? 0 };
};

// Draws the lines that fit above `bottom`, and gives the rest.
const drawLines = (doc, lines, top, bottom) => {
  let [y, drawn] = [top, 0];
  for (const { runs, size, color, height, x } of lines) {
    if (y + height > bottom) break;
    let left = x;
    doc.fillColor(color);
    for (const run of runs) {
      drawRun(doc, run, { x: left, y: y + size * 1.05, size });
      left += run.width;
    }
    y += height;
    drawn += 1;
  }
  return { y, rest: lines.slice(drawn) };
};

const drawRule = (doc, y, color) =>
  doc
    .moveTo(PAGE.left, y)
    .lineTo(PAGE.left + WIDTH, y)
    .lineWidth(0.6)
    .stroke(color);

const drawRow = (doc, row, top) => {
  if (row.bookmark) doc.outline.addItem(row.bookmark);
  if (row.image) {
    doc.image(row.image.data, PAGE.left, top + PADDING, { width: row.image.width * row.scale });
    return top + row.height;
  }
  for (let { cells } = row, y = top; ; y = PAGE.top) {
    const drawn = cells.map((lines) => drawLines(doc, lines, y + PADDING, PAGE.bottom));
    cells = drawn.map(({ rest }) => rest);
    if (cells.every((lines) => lines.length === 0)) {
      const bottom = Math.max(...drawn.map((part) => part.y)) + PADDING;
      if (row.rule) drawRule(doc, bottom, row.rule);
      return bottom;
    }
    doc.addPage();
  }
};

// A heading needs room for the start of what it leads.
const roomFor = (rows, index) => {
  const { above, height, leads, image } = rows[index];
  return above + (image ? height : Math.min(height, KEPT_WHOLE)) + (leads && rows[index + 1] ? roomFor(rows, index + 1) : 0);
};

/** A PDF of some rows, with `footer` and the page's number on each page. It gives way between rows, so that a hang-up is heard. */
export const renderPages = async (rows, { footer, info }) => {
  const footerOf = (pages) => ({ cells: [cell(0.8, small(footer)), cell(0.2, small(pages), { align: 'right' })] });
  const everything = [...rows, footerOf('Page of')];
  const fonts = await loadFonts({ regular: textsOf(everything, 'regular'), bold: textsOf(everything, 'bold') });
  const doc = new PDFDocument({ size: 'A4', margin: 0, font: null, bufferPages: true, displayTitle: true, lang: 'en', info });
  const typesetterOf = typesettersFor(doc, fonts);
  const laid = [];
  for (const row of rows) laid.push(await setImmediate(measured(typesetterOf, row)));

  doc.rect(0, 0, PAGE.width, 14).fill(COLORS.green);
  let y = PAGE.top;
  for (const [index, row] of laid.entries()) {
    if (y > PAGE.top && y + roomFor(laid, index) > PAGE.bottom) {
      doc.addPage();
      y = row.head ? drawRow(doc, measured(typesetterOf, row.head), PAGE.top) : PAGE.top;
    }
    y = await setImmediate(drawRow(doc, row, y === PAGE.top ? y : y + row.above));
  }

  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    for (const lines of measured(typesetterOf, footerOf(`Page ${page + 1} of ${count}`)).cells) drawLines(doc, lines, PAGE.footer, PAGE.height);
  }
  doc.end();
  return buffer(doc);
};
