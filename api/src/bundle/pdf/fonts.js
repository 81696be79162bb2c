// Noto, from packages that split each family into small files. A document loads only the files that its characters need.
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import { LRUCache } from 'lru-cache';
import decompress from 'wawoff2/decompress.js';

const require = createRequire(import.meta.url);

const rangesOf = (list) => list.split(',').map((range) => range.match(/[0-9a-f]+/gi).map((digits) => parseInt(digits, 16)));

// The packages list a family's files with the commonest last.
const family = (name, isVariable) => {
  const folder = `@fontsource${isVariable ? '-variable' : ''}/${name}`;
  const subsets = Object.entries(require(`${folder}/unicode.json`)).reverse();
  return subsets.map(([subset, list]) => ({
    ranges: rangesOf(list),
    isVariable,
    fileFor: (weight) => `${folder}/files/${name}-${subset.replace(/[[\]]/g, '')}-${isVariable ? 'wght' : weight}-normal.woff2`,
  }));
};

const ALPHABETS = ['noto-sans', 'noto-sans-hebrew', 'noto-sans-arabic'].flatMap((name) => family(name, false));
const [CHINESE, JAPANESE, KOREAN] = ['sc', 'jp', 'kr'].map((region) => family(`noto-sans-${region}`, true));
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const WEIGHTS = { regular: 400, bold: 700 };

// The decoder answers with a view of its own memory, which its next call writes over.
let decoding = Promise.resolve();
const outlines = new LRUCache({
  max: 64,
  fetchMethod: async (file) => {
    const packed = await fs.readFile(require.resolve(file));
    const unpack = async () => Buffer.from(await decompress(packed));
    return (decoding = decoding.then(unpack, unpack));
  },
  ignoreFetchAbort: true,
});

/** The fonts for some text, `{ regular, bold }`: each a Map from a character to the fonts that have it, the best first. */
export const loadFonts = async (texts) => {
  // Japanese draws many of the shared ideographs in its own way.
  const isJapanese = KANA.test(texts.regular + texts.bold);
  const subsets = [...ALPHABETS, ...(isJapanese ? [...JAPANESE, ...CHINESE] : [...CHINESE, ...JAPANESE]), ...KOREAN];
  const found = {};
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const fonts = new Map();
    const open = async (subset) => {
      const font = create(await outlines.forceFetch(subset.fileFor(weight)));
      if (!subset.isVariable) return font;
      // pdfkit tells fonts apart by name, and every weight of a variable font has the same one.
      return Object.defineProperty(font.getVariation({ wght: weight }), 'postscriptName', { value: font.postscriptName.replace('Thin', name) });
    };
    found[name] = new Map();
    for (const character of new Set(texts[name] + texts[name].normalize('NFC'))) {
      const code = character.codePointAt(0);
      const having = [];
      for (const subset of subsets.filter(({ ranges }) => ranges.some(([first, last = first]) => code >= first && code <= last))) {
        // A mark or a joiner must be set in the font of its letter, so every alphabet that has it is kept.
        if (having.length > 0 && (subset.isVariable || !/[\p{M}\p{Cf}]/u.test(character))) break;
        if (!fonts.has(subset)) fonts.set(subset, await open(subset));
        // Asking for the glyph by its character also ties the two, which is what lets a reader search and copy the text.
        if (fonts.get(subset).glyphForCodePoint(code).id !== 0) having.push(fonts.get(subset));
      }
      found[name].set(character, having);
    }
  }
  return found;
};
