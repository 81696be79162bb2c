// A draft's rows have no ids, so a row is recognized by what it says. When in doubt both rows stay: a spare one can be seen and removed.
import { isAnswered, isMap, isSame, own, withoutEmpty } from './values.js';

/** Whether a value is a list of rows, such as persons or a repeat's answer, or nothing at all. */
export const isRows = (value) => value == null || (Array.isArray(value) && value.every(isMap));

// An edit of a row keeps more of its answers than it changes.
const likeness = (before, row) => {
  if (isSame(before, row)) return Infinity;
  const answered = Object.keys(before).filter((key) => isAnswered(before[key]));
  const kept = answered.filter((key) => isSame(before[key], own(row, key))).length;
  return kept - (answered.length - kept);
};

/** For each row, the index of the base row that it was made from, or undefined if it is new. */
const originsOf = (base, rows) => {
  const pairs = base.flatMap((before, from) => rows.map((row, to) => ({ from, to, score: likeness(before, row) })));
  const origins = rows.map(() => undefined);
  for (const { from, to } of pairs.filter(({ score }) => score > 0).sort((a, b) => (a.score === b.score ? 0 : b.score - a.score))) {
    if (origins[to] === undefined && !origins.includes(from)) origins[to] = from;
  }
  return origins;
};

/** One row with the changes of both, or both rows if they changed the same answer. */
const mergeRow = (before, mine, theirs) => {
  const merged = { ...mine };
  for (const key of Object.keys({ ...before, ...theirs })) {
    const [was, here, there] = [before, mine, theirs].map((row) => own(row, key));
    if (isSame(there, was) || isSame(there, here)) continue;
    if (isSame(here, was) || !isAnswered(here)) merged[key] = there;
    else if (isAnswered(there)) return [mine, theirs];
  }
  return [withoutEmpty(merged)];
};

/** Merges two edits of a list of rows. Rows that either added all stay, and a removed row goes unless the other changed it. */
export const mergeRows = (base, mine, theirs) => {
  const [myOrigins, theirOrigins] = [mine, theirs].map((rows) => originsOf(base, rows));
  const kept = mine.flatMap((row, index) => {
    const origin = myOrigins[index];
    if (origin === undefined) return [row];
    const other = theirs[theirOrigins.indexOf(origin)];
    if (other) return mergeRow(base[origin], row, other);
    return isSame(row, base[origin]) ? [] : [row];
  });
  const added = theirs.filter((row, index) => {
    const origin = theirOrigins[index];
    if (origin === undefined) return !kept.some((other) => isSame(other, row));
    return !myOrigins.includes(origin) && !isSame(row, base[origin]);
  });
  return [...kept, ...added];
};

/** The pairs `[mine, theirs]` among the `merged` rows that seem to be two versions of one row, each in the place where that row was. */
export const rivalRows = (base, mine, theirs, merged) => {
  const successorsIn = (rows) => {
    const origins = originsOf(base, rows);
    return base.map((_before, index) => rows[origins.indexOf(index)] ?? (origins[index] === undefined ? rows[index] : undefined));
  };
  const [here, there] = [mine, theirs].map(successorsIn);
  const isKept = (row) => Boolean(row) && merged.some((other) => isSame(other, row));
  return base.flatMap((before, index) => {
    const pair = [here[index], there[index]];
    return isAnswered(before) && pair.every(isKept) && !isSame(...pair) ? [pair] : [];
  });
};
