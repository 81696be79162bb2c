// Lays a workflow out for a narrow screen. Statuses stand in one column, and the way to the next one is a straight arrow.
// Any other transition is a line of its status's box, and runs along a vertical track: on the right going on, on the left going back.
import { shorten } from '../forms/values.js';
import { describeStatus, statusSettings } from './workflow.js';

const TYPE_SIZES = { title: 15, label: 13, note: 12 };

const LINE = 1.3;
const PADDING = 10;
const ARROW = 30;
const MARGIN = 2;
const TRACK = { least: 7, most: 14 };
const BOX = { least: 176, most: 320 };

// SVG cannot wrap text, so widths are estimated, on the wide side. East Asian letters and emoji take a whole square.
const letterWidth = (letter) => {
  if (letter >= '\u2e80') return 1.1;
  return /[A-Z@%mw\u0400-\u04ff]/.test(letter) ? 0.8 : 0.56;
};
const widthOf = (text, size) => [...text].reduce((sum, letter) => sum + letterWidth(letter), 0) * size;

const wrap = (text, size, room) => {
  const lines = [''];
  for (const word of text.split(' ')) {
    const last = lines[lines.length - 1];
    if (last && widthOf(`${last} ${word}`, size) > room) lines.push('');
    else if (last) lines[lines.length - 1] += ' ';
    for (const letter of word) {
      if (widthOf(lines[lines.length - 1] + letter, size) > room) lines.push('');
      lines[lines.length - 1] += letter;
    }
  }
  return lines;
};

// Lines into one status share a track. Short runs take the inner tracks, so that fewer of them cross.
const assignTracks = (links) => {
  const runs = new Map();
  for (const { from, to } of links) runs.set(to, [...(runs.get(to) ?? [to]), from]);
  const spans = [...runs].map(([to, stops]) => ({ to, top: Math.min(...stops), bottom: Math.max(...stops) }));
  const tracks = [];
  const trackOf = new Map();
  for (const span of spans.sort((a, b) => a.bottom - a.top - (b.bottom - b.top))) {
    const free = tracks.findIndex((track) => track.every((other) => other.bottom < span.top || other.top > span.bottom));
    const index = free < 0 ? tracks.length : free;
    tracks[index] = [...(tracks[index] ?? []), span];
    trackOf.set(span.to, index);
  }
  return { count: tracks.length, trackOf };
};

const linksOf = ({ statuses, transitions }, role) => {
  const straight = new Set();
  return transitions
    .map((transition, index) => ({ transition, index, from: statuses.indexOf(transition.from), to: statuses.indexOf(transition.to) }))
    .filter(({ transition, from, to }) => from >= 0 && to >= 0 && (!role || transition.roles.includes(role)))
    .map((link) => {
      const isStraight = link.to === link.from + 1 && !straight.has(link.from);
      if (!isStraight) return { ...link, way: link.to > link.from ? 'on' : 'back' };
      straight.add(link.from);
      return { ...link, way: 'down' };
    });
};

const marksOf = ({ notBy, when }) => [notBy?.length > 0 && 'Second person', when && 'Has a rule'].filter(Boolean).join(' · ');

/**
 * The drawing of a workflow, with only the transitions of `role` if one is given: `{ width, height, boxes, arrows }`.
 * Each has `texts`; an arrow has the `points` of its line. It is wider than `width` only if its tracks cannot fit. `scale` enlarges the text.
 */
export const layOutWorkflow = (workflow, { width, role, scale = 1 }) => {
  const links = linksOf(workflow, role);
  const tracks = { back: assignTracks(links.filter(({ way }) => way === 'back')), on: assignTracks(links.filter(({ way }) => way === 'on')) };
  const trackCount = tracks.back.count + tracks.on.count;
  const spare = width - 2 * (MARGIN + PADDING);
  const step = Math.max(TRACK.least, Math.min(TRACK.most, (spare - BOX.least * scale) / (trackCount || 1)));
  const boxWidth = Math.max(BOX.least, Math.min(BOX.most * scale, spare - step * trackCount));
  const needed = boxWidth + 2 * (MARGIN + PADDING) + step * trackCount;
  const left = Math.max(0, width - needed) / 2 + MARGIN + PADDING + step * tracks.back.count;
  const right = left + boxWidth;

  let y = MARGIN;
  const write = (text, style, x, anchor = 'start') => {
    const size = TYPE_SIZES[style] * scale;
    const room = anchor === 'start' ? right - PADDING - x : boxWidth - 2 * PADDING;
    const lines = text ? wrap(shorten(text, 100), size, room) : [];
    return lines.map((line) => {
      y += size * LINE;
      return { text: line, style, size, x, y: y - size * 0.3, anchor };
    });
  };
  const label = ({ transition }, x, anchor) => [
    ...write(transition.label || transition.to, 'label', x, anchor),
    ...write(marksOf(transition), 'note', x, anchor),
  ];

  const exits = new Map();
  const boxes = workflow.statuses.map((status, position) => {
    const top = y;
    y += PADDING;
    const texts = [
      ...write(status, 'title', left + boxWidth / 2, 'middle'),
      ...write(describeStatus(workflow, status), 'note', left + boxWidth / 2, 'middle'),
    ];
    y += PADDING;
    const headHeight = y - top;
    const leaving = links.filter(({ from }) => from === position);
    for (const link of leaving.filter(({ way }) => way !== 'down')) {
      y += 6;
      const start = y + (TYPE_SIZES.label * scale * LINE) / 2;
      exits.set(link, { start, texts: link.way === 'on' ? label(link, right - PADDING, 'end') : label(link, left + PADDING) });
      y += 6;
    }
    const box = { status, closes: statusSettings(workflow, status).closes, x: left, y: top, width: boxWidth, height: y - top, headHeight, texts };
    const down = leaving.find(({ way }) => way === 'down');
    y += ARROW / 2 - 2;
    if (down) exits.set(down, { start: top + box.height, texts: label(down, left + 36) });
    y += ARROW / 2 - 2;
    return box;
  });

  const pointsOf = (link) => {
    const [{ start }, target] = [exits.get(link), boxes[link.to]];
    if (link.way === 'down')
      return [
        [left + 24, start],
        [left + 24, target.y],
      ];
    const [edge, outward] = link.way === 'on' ? [right, 1] : [left, -1];
    const track = edge + outward * (PADDING + step * (tracks[link.way].trackOf.get(link.to) + 1));
    const end = target.y + target.headHeight / 2;
    return [
      [edge, start],
      [track, start],
      [track, end],
      [edge, end],
    ];
  };
  const arrows = links.map((link) => ({
    index: link.index,
    from: link.transition.from,
    to: link.transition.to,
    way: link.way,
    points: pointsOf(link),
    texts: exits.get(link).texts,
  }));
  return { width: Math.max(width, needed), height: y, boxes, arrows };
};
