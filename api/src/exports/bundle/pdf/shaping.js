// HarfBuzz chooses and places the glyphs. fontkit, which pdfkit would ask, cannot shape Thai or Myanmar, and is many times slower.
import * as harfbuzz from 'harfbuzzjs';

/** What a glyph stands for if it is only a part of a letter, such as its dots. Every glyph must stand for something: this is a word joiner. */
export const NO_CHARACTER = [0x2060];

const buffer = new harfbuzz.Buffer();

const shape = (shaper, codePoints) => {
  buffer.reset();
  buffer.addCodePoints(codePoints);
  buffer.guessSegmentProperties();
  harfbuzz.shape(shaper, buffer);
  return { infos: buffer.getGlyphInfos(), positions: buffer.getGlyphPositions() };
};

// The characters that each glyph stands for when text is copied. A cluster's glyphs share them out in the order in which they were typed.
const charactersOf = (infos, codePoints) => {
  const isBackwards = infos[0]?.cluster > infos.at(-1)?.cluster;
  const clusters = (isBackwards ? infos.toReversed() : infos).map(({ cluster }) => cluster);
  const starts = [...new Set(clusters)];
  const ends = new Map(starts.map((start, index) => [start, starts[index + 1] ?? codePoints.length]));
  let taken = 0;
  const shares = clusters.map((cluster, index) => {
    const end = ends.get(cluster);
    const isLast = clusters[index + 1] !== cluster;
    const share = codePoints.slice(taken, isLast ? end : Math.min(taken + 1, end));
    taken += share.length;
    return share.length > 0 ? share : NO_CHARACTER;
  });
  return isBackwards ? shares.toReversed() : shares;
};

// A PDF ties each embedded glyph to one text, so a glyph that stands for several is embedded once for each.
const withRepeats = (subset) => {
  const include = subset.includeGlyph.bind(subset);
  const places = new Map();
  const includeGlyph = (id) => {
    if (typeof id !== 'string') return include(id);
    if (!places.has(id)) places.set(id, subset.glyphs.push(parseInt(id, 10)) - 1);
    return places.get(id);
  };
  return Object.assign(subset, { includeGlyph });
};

/** Makes a fontkit font, opened from `bytes` at some `weight`, lay text out with HarfBuzz. */
export const withShaping = (font, bytes, weight) => {
  const shaper = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(bytes)));
  shaper.setVariations([new harfbuzz.Variation('wght', weight)]);
  const createSubset = font.createSubset.bind(font);

  const known = new Map();
  const glyphOf = (number, codePoints) => {
    const id = `${number} ${codePoints}`;
    if (!known.has(id)) known.set(id, { id, codePoints, advanceWidth: shaper.glyphHAdvance(number) });
    return known.get(id);
  };

  const layout = (text) => {
    const codePoints = Array.from(text, (character) => character.codePointAt(0));
    const { infos, positions } = shape(shaper, codePoints);
    const characters = charactersOf(infos, codePoints);
    const glyphs = infos.map(({ codepoint: number }, index) => glyphOf(number, characters[index]));
    return {
      glyphs,
      positions,
      // pdfkit scales the positions in place, and then reads this.
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  };
  return Object.assign(font, { layout, createSubset: () => withRepeats(createSubset()) });
};
