// Breaks text in any mix of scripts into lines of runs, each in one font and in the order in which they are drawn.
// pdfkit itself sets a text in one font, and left to right.
import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';

const bidi = bidiFactory();

const CLUSTER = /[^]\p{M}{0,8}[\u200c\u200d]?/gu;
// Characters that draw nothing, or that would turn the text around, must not go unseen in evidence.
const UNSEEN = /(?![\u200c\u200d])[\p{C}\p{Zl}\p{Zp}]|^[\u200c\u200d]/u;
const LAID_BACKWARDS = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Every character that typesetting may add to a text. */
export const ADDED_CHARACTERS = ' []U+0123456789ABCDEF(){}<>«»‹›';

const codePoint = (character) => `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

const fontOf = (text, fonts) => {
  const [first, ...rest] = [...text].map((character) => fonts.get(character) ?? []);
  return UNSEEN.test(text) ? undefined : first.find((font) => rest.every((having) => having.includes(font)));
};

// A letter and its marks stay in one font if any has them all.
const clustersOf = (paragraph, fonts) =>
  (paragraph.match(CLUSTER) ?? []).flatMap((cluster) => {
    const whole = [cluster, cluster.normalize('NFC')].find((text) => fontOf(text, fonts));
    const parts = whole ? [whole] : [...cluster].flatMap((character) => (fontOf(character, fonts) ? [character] : [...codePoint(character)]));
    return parts.map((text) => ({ text, font: fontOf(text, fonts) }));
  });

// The font engine turns Arabic and Hebrew around by itself, digits included, and nothing else.
const drawnText = (texts, isRightToLeft) => {
  const shown = isRightToLeft ? texts.map((text) => bidi.getMirroredCharacter(text) ?? text) : texts;
  return (isRightToLeft === LAID_BACKWARDS.test(texts.join('')) ? shown : shown.toReversed()).join('');
};

const runsOf = (clusters, measure) => {
  const runs = [];
  for (const { text, font, level } of clusters) {
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.texts.push(text);
    else runs.push({ font, level, texts: [text] });
  }
  return runs.map(({ font, level, texts }) => {
    const text = drawnText(texts, level % 2 === 1);
    return { font, level, text, width: measure(text, font) };
  });
};

// Rule L2 of the Unicode bidirectional algorithm.
const inVisualOrder = (runs, level = 1) => {
  if (!runs.some((run) => run.level >= level)) return runs;
  const groups = [];
  runs.forEach((run, index) => (run.level >= level && runs[index - 1]?.level >= level ? groups.at(-1).push(run) : groups.push([run])));
  return groups.flatMap((group) => (group[0].level >= level ? inVisualOrder(group, level + 1).toReversed() : group));
};

const wordsOf = (paragraph, fonts) => {
  const clusters = clustersOf(paragraph, fonts);
  const shown = clusters.map(({ text }) => text).join('');
  const { levels } = bidi.getEmbeddingLevels(shown);
  const starts = new Set([0, ...Array.from(new LineBreaker(shown), ({ position }) => position)]);
  const words = [];
  let offset = 0;
  for (const cluster of clusters) {
    if (starts.has(offset)) words.push([]);
    words.at(-1).push({ ...cluster, level: levels[offset] });
    offset += cluster.text.length;
  }
  return words;
};

const trimmed = (clusters) => clusters.slice(0, clusters.findLastIndex(({ text }) => text !== ' ') + 1);

/** Text as lines no wider than `width`, each `{ runs, width }`. `fonts` is one weight of `loadFonts`; `measure(text, font)` gives a width. */
export const typeset = (text, { fonts, width, measure }) => {
  const sum = (runs) => runs.reduce((total, run) => total + run.width, 0);
  const widthOf = (clusters) => sum(runsOf(clusters, measure));
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const lines = [[]];
    let used = 0;
    for (const word of wordsOf(paragraph.replaceAll('\t', '    '), fonts)) {
      for (const piece of widthOf(trimmed(word)) > width ? word.map((cluster) => [cluster]) : [word]) {
        if (used > 0 && used + widthOf(trimmed(piece)) > width) {
          lines.push([]);
          used = 0;
        }
        lines.at(-1).push(...piece);
        used += widthOf(piece);
      }
    }
    return lines.map((line) => inVisualOrder(runsOf(trimmed(line), measure))).map((runs) => ({ runs, width: sum(runs) }));
  });
};
