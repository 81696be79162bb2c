// Noto, from packages that split each family into small files. A document loads only the files that its characters need.
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import pLimit from 'p-limit';
import decompress from 'wawoff2/decompress.js';
import { withShaping } from './shaping.js';

const require = createRequire(import.meta.url);

const rangesOf = (list) => list.split(',').map((range) => range.match(/[0-9a-f]+/gi).map((digits) => parseInt(digits, 16)));

// The packages list a family's files with the commonest last.
const family = (folder) => {
  const [scope, name] = folder.split('/');
  const isVariable = scope.endsWith('-variable');
  const subsets = Object.entries(require(`${folder}/unicode.json`)).reverse();
  return subsets.map(([subset, list]) => ({
    subset,
    ranges: rangesOf(list),
    isVariable,
    fileFor: (weight) => `${folder}/files/${name}-${subset.replace(/[[\]]/g, '')}-${isVariable ? 'wght' : weight}-normal.woff2`,
  }));
};

// Each family repeats Latin, which the first has already.
const script = (folder) => family(folder).filter(({ subset }) => !subset.startsWith('latin'));

const ALPHABETS = [
  ...family('@fontsource/noto-sans'),
  ...'hebrew arabic armenian bengali georgian gujarati gurmukhi kannada khmer lao malayalam myanmar tamil thaana thai'
    .split(' ')
    .flatMap((name) => script(`@fontsource/noto-sans-${name}`)),
  ...['ethiopic', 'oriya', 'sinhala', 'telugu'].flatMap((name) => script(`@fontsource-variable/noto-sans-${name}`)),
  ...script('@fontsource/noto-serif-tibetan'),
];
const [CHINESE, TRADITIONAL, JAPANESE, KOREAN] = ['sc', 'tc', 'jp', 'kr'].map((region) => family(`@fontsource-variable/noto-sans-${region}`));
// Unifont is coarse and has one weight, but it has the letters of the smaller scripts, such as Cherokee and Tifinagh, and the rare ideographs.
const LAST_RESORT = { fileFor: () => '@fontsource/unifontex/files/unifontex-latin-400-normal.woff2' };
const WRITING = /[\p{L}\p{N}]|[^\p{Script=Common}\p{Script=Inherited}\p{C}]/u;
const ATTACHED = /[\p{M}\p{Cf}]/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const WEIGHTS = { regular: 400, bold: 700 };

// The decoder answers with a view of its own memory, which its next call writes over.
const inTurn = pLimit(1);
const unpack = (packed) => inTurn(async () => Buffer.from(await decompress(packed)));

const open = async (subset, name) => {
  const weight = WEIGHTS[name];
  const bytes = await unpack(await fs.readFile(require.resolve(subset.fileFor(weight))));
  const font = create(bytes);
  if (!subset.isVariable) return withShaping(font, bytes, weight);
  // pdfkit tells fonts apart by name, and every weight of a variable font has the same one.
  const named = { value: font.postscriptName.replace(/(-\w+)?$/, `-${name}`) };
  return withShaping(Object.defineProperty(font.getVariation({ wght: weight }), 'postscriptName', named), bytes, weight);
};

// Kept for as long as the process, which ends when it is idle.
const opened = new Map();

const fontsWith = async (subset, name, code) => {
  const key = subset.isVariable ? `${subset.fileFor()} ${name}` : subset.fileFor(WEIGHTS[name]);
  if (!opened.has(key)) opened.set(key, open(subset, name));
  const font = await opened.get(key);
  return font.hasGlyphForCodePoint(code) ? [font] : [];
};

const fontsByCharacter = async (text, name, ideographs) => {
  const found = new Map();
  for (const character of new Set(text + text.normalize('NFC'))) {
    const code = character.codePointAt(0);
    const covers = ({ ranges }) => ranges.some(([first, last = first]) => code >= first && code <= last);
    const having = [];
    // A mark or a joiner must be set in the font of its letter, so every alphabet that has it is kept.
    for (const subset of ALPHABETS.filter(covers))
      if (having.length === 0 || ATTACHED.test(character)) having.push(...(await fontsWith(subset, name, code)));
    const others = having.length > 0 ? [] : [...ideographs.filter(covers), ...(WRITING.test(character) ? [LAST_RESORT] : [])];
    for (const subset of others) if (having.length === 0) having.push(...(await fontsWith(subset, name, code)));
    found.set(character, having);
  }
  return found;
};

/** The fonts for some text, `{ regular, bold }`: each a Map from a character to the fonts that have it, the best first. */
export const loadFonts = async ({ regular, bold }) => {
  // Japanese draws many of the shared ideographs in its own way.
  const first = KANA.test(regular + bold) ? [...JAPANESE, ...CHINESE] : [...CHINESE, ...JAPANESE];
  const ideographs = [...first, ...TRADITIONAL, ...KOREAN];
  return { regular: await fontsByCharacter(regular, 'regular', ideographs), bold: await fontsByCharacter(bold, 'bold', ideographs) };
};
