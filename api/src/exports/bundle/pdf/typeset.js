// Breaks text in any mix of scripts into lines of runs, each in one font and in the order in which they are drawn.
// pdfkit itself sets a text in one font, and left to right.
import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';

const bidi = bidiFactory();

const CLUSTER = /[^]\p{M}{0,8}[\u200c\u200d]?/gu;
const BEYOND_ASCII = /(?:[^ -~]|[ -~](?=\p{M}|\u200c|\u200d))\p{M}{0,8}[\u200c\u200d]?/gu;
// Characters that draw nothing, or that would turn the text around, must not go unseen in evidence.
const UNSEEN = /(?![\u200c\u200d])[\p{C}\p{Zl}\p{Zp}]|^[\u200c\u200d]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const LAID_BACKWARDS = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thaana}\p{sc=Syriac}\p{sc=Nko}\p{sc=Adlam}\p{sc=Mandaic}\p{sc=Samaritan}\p{sc=Rohg}]/u;
// These put no spaces between words, so a dictionary finds where a line may break. Their keyboards may put an unseen space there.
const UNSPACED = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]{1,1000}/gu;
const UNSEEN_SPACE = /(?<=[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}])\u200b/u;
const dictionary = new Intl.Segmenter('en', { granularity: 'word' });

/** Every character that typesetting may add to a text. */
export const ADDED_CHARACTERS = ' []U+0123456789ABCDEF(){}<>«»‹›';

const codePoint = (character) => `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

const fontOf = (text, fonts) => {
  const [first, ...rest] = [...text].map((character) => fonts.get(character) ?? []);
  return UNSEEN.test(text) ? undefined : first.find((font) => rest.every((having) => having.includes(font)));
};

// A letter and its marks stay in one font if any has them all.
const partsOf = (cluster, fonts) => {
  const whole = [cluster, cluster.normalize('NFC')].find((text) => fontOf(text, fonts));
  return whole ? [whole] : [...cluster].flatMap((character) => (fontOf(character, fonts) ? [character] : [...codePoint(character)]));
};

// The font engine turns the right-to-left scripts around by itself, digits included, and nothing else.
const drawnText = ({ text, level }) => {
  const isRightToLeft = level % 2 === 1;
  const shown = isRightToLeft ? text.replace(/\P{L}/gu, (sign) => bidi.getMirroredCharacter(sign) ?? sign) : text;
  return isRightToLeft === LAID_BACKWARDS.test(text) ? shown : shown.match(CLUSTER).reverse().join('');
};

const joined = (pieces) => {
  const runs = [];
  for (const { text, font, level } of pieces) {
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.text += text;
    else runs.push({ text, font, level });
  }
  return runs;
};

const trimmed = (runs) => {
  const last = runs.findLastIndex(({ text }) => /\S/.test(text));
  return last < 0 ? [] : [...runs.slice(0, last), { ...runs[last], text: runs[last].text.trimEnd() }];
};

// Rule L2 of the Unicode bidirectional algorithm.
const inVisualOrder = (runs, level = 1) => {
  if (!runs.some((run) => run.level >= level)) return runs;
  const groups = [];
  runs.forEach((run, index) => (run.level >= level && runs[index - 1]?.level >= level ? groups.at(-1).push(run) : groups.push([run])));
  return groups.flatMap((group) => (group[0].level >= level ? inVisualOrder(group, level + 1).toReversed() : group));
};

const dictionaryBreaks = (text) =>
  [...text.matchAll(UNSPACED)].flatMap((run) => Array.from(dictionary.segment(run[0]), ({ index }) => run.index + index).slice(1));

const widthOf = (runs) => runs.reduce((total, run) => total + run.width, 0);

const remembering = (compute) => {
  const known = new Map();
  return (key, ...rest) => known.get(key) ?? known.set(key, compute(key, ...rest)).get(key);
};

/**
 * A function from a text and a width to lines no wider than that, each `{ runs, width }`. It works each distinct paragraph and word out once.
 * `fonts` is one weight of `loadFonts`, and `measure(text, font)` gives a width.
 */
export const createTypesetter = (fonts, measure) => {
  const piecesOf = remembering((cluster) => partsOf(cluster, fonts).map((text) => ({ text, font: fontOf(text, fonts) })));
  const shownAs = remembering((cluster) => partsOf(cluster, fonts).join(''));
  const drawn = (runs) =>
    runs.map((run) => {
      const text = drawnText(run);
      return { text, font: run.font, level: run.level, width: measure(text, run.font) };
    });

  // `levels` is missing where all runs from left to right.
  const wordOf = remembering((_key, text, levels) => {
    const pieces = [...text.matchAll(CLUSTER)].flatMap(({ 0: cluster, index }) =>
      piecesOf(cluster).map((piece) => ({ text: piece.text, font: piece.font, level: levels?.[index] ?? 0 }))
    );
    const runs = joined(pieces);
    return { text, levels, runs, width: widthOf(drawn(runs)), widthAtEnd: widthOf(drawn(trimmed(runs))) };
  });

  const cutAt = (ends, { text, levels }) =>
    ends.map((end, index) => {
      const start = ends[index - 1] ?? 0;
      const [part, ownLevels] = [text.slice(start, end), levels?.slice(start, end)];
      return wordOf(ownLevels ? `${part}\n${ownLevels}` : part, part, ownLevels);
    });

  const wordsOf = (paragraph) => {
    const stretches = paragraph
      .replaceAll('\t', '    ')
      .split(UNSEEN_SPACE)
      .map((stretch) => stretch.replace(BEYOND_ASCII, (cluster) => shownAs(cluster)));
    const text = stretches.join('');
    let length = 0;
    const typedBreaks = stretches.map((stretch) => (length += stretch.length));
    const levels = RIGHT_TO_LEFT.test(text) ? bidi.getEmbeddingLevels(text).levels : undefined;
    const ends = new Set([...Array.from(new LineBreaker(text), ({ position }) => position), ...dictionaryBreaks(text), ...typedBreaks]);
    return cutAt(
      [...ends].sort((a, b) => a - b),
      { text, levels }
    );
  };

  const lettersOf = (word) =>
    cutAt(
      Array.from(word.text.matchAll(CLUSTER), ({ 0: cluster, index }) => index + cluster.length),
      word
    );

  const linesOf = remembering((_key, paragraph, width) => {
    const lines = [[]];
    let used = 0;
    for (const word of paragraph ? wordsOf(paragraph) : []) {
      for (const piece of word.widthAtEnd > width ? lettersOf(word) : [word]) {
        if (used > 0 && used + piece.widthAtEnd > width) {
          lines.push([]);
          used = 0;
        }
        lines.at(-1).push(...piece.runs);
        used += piece.width;
      }
    }
    return lines.map((line) => inVisualOrder(drawn(trimmed(joined(line))))).map((runs) => ({ runs, width: widthOf(runs) }));
  });

  return (text, width) => text.split(/\r\n?|\n/).flatMap((paragraph) => linesOf(`${width} ${paragraph}`, paragraph, width));
};
