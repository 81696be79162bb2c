// Writes a run of text as PDF operators. pdfkit's own way starts afresh at each mark, after which readers copy a word in pieces.
import { NO_CHARACTER } from './shaping.js';

const MARK = /\p{M}/u;

const rounded = (number) => Math.round(number * 100) / 100;

const copiedAs = (text, operators) => `/Span <</ActualText <feff${Buffer.from(text, 'utf16le').swap16().toString('hex')}>>> BDC ${operators} EMC`;

// In thousandths of the font's size. A number between two glyphs moves the second to the left.
const glyphOperators = (codes, positions, size, isUncopied) => {
  let operators = '[<';
  let [owed, rise] = [0, 0];
  for (const [index, { xOffset, yOffset, xAdvance, advanceWidth }] of positions.entries()) {
    if (yOffset !== rise) operators += `>] TJ ${rounded((yOffset * size) / 1000)} Ts [<`;
    if (owed + xOffset !== 0) operators += `> ${rounded(-owed - xOffset)} <`;
    operators += isUncopied(codes[index]) ? `>] TJ ${copiedAs('', `<${codes[index]}> Tj`)} [<` : codes[index];
    owed = xAdvance - advanceWidth - xOffset;
    rise = yOffset;
  }
  return `${operators}>] TJ${rise === 0 ? '' : ' 0 Ts'}`;
};

/** Draws a typeset run in the present colour, starting at `x` on the baseline `y`. */
export const drawRun = (doc, { text, font, level }, { x, y, size }) => {
  const embedded = doc.font(font)._font;
  doc.page.fonts[embedded.id] ??= embedded.ref();
  const [codes, positions] = embedded.encode(text);
  // Marks lie out of line, so a reader is told the text. It would turn right-to-left text around a second time.
  const isSpelled = level % 2 === 0 && MARK.test(text);
  const isUncopied = (code) => !isSpelled && embedded.unicode[parseInt(code, 16)] === NO_CHARACTER;
  const operators = glyphOperators(codes, positions, size, isUncopied);
  doc.addContent(`BT /${embedded.id} ${size} Tf 1 0 0 -1 ${rounded(x)} ${rounded(y)} Tm ${isSpelled ? copiedAs(text, operators) : operators} ET`);
};
