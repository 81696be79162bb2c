// Tells a renamed status from one that replaced it. A status's id is its name, unless the workflow's `statusIds` gives another:
// the builder writes one for each status that it renames or adds.
import { own } from '../forms/values.js';
import { freeName } from './lists.js';

/** What a status is known by through every renaming. */
export const idOf = (workflow, status) => own(workflow.statusIds, status) ?? status;

/** A workflow's `statusIds` from pairs of a status and its id; null if every id is its status's name. */
export const idsWith = (pairs) => {
  const differing = pairs.filter(([status, id]) => status !== id);
  return differing.length > 0 ? Object.fromEntries(differing) : null;
};

/** An id for an added status, which is neither its name nor the id of another. */
export const newStatusId = (workflow, name) =>
  freeName(
    `+${name}`,
    workflow.statuses.map((status) => idOf(workflow, status))
  );

/** Whether a transition touches a status. */
export const touches = (transition, status) => transition.from === status || transition.to === status;

const linksOf = (workflow, status, rename = (name) => name) =>
  new Set(
    workflow.transitions
      .filter((transition) => touches(transition, status))
      .map(({ from, to }) => (from === status ? `>${rename(to)}` : `<${rename(from)}`))
  );

// Without an id there are only names to go by, so a new name counts as a renaming when it has the place or the transitions of one that has gone.
const guessRenames = (before, after, gone, fresh) => {
  const atSamePlace = (status) => after.statuses[before.statuses.indexOf(status)];
  const guess = (status) => (gone.includes(status) && fresh.includes(atSamePlace(status)) ? atSamePlace(status) : status);

  const pairs = gone.flatMap((old) => {
    const oldLinks = linksOf(before, old, guess);
    return fresh.map((name) => {
      const links = linksOf(after, name);
      const shared = [...links].filter((link) => oldLinks.has(link)).length / Math.max(1, links.size, oldLinks.size);
      return { old, name, likeness: shared + (atSamePlace(old) === name ? 0.5 : 0) };
    });
  });
  const renames = new Map();
  for (const { old, name, likeness } of pairs.sort((a, b) => b.likeness - a.likeness)) {
    if (likeness >= 0.75 && !renames.has(old) && ![...renames.values()].includes(name)) renames.set(old, name);
  }
  return renames;
};

/** Which statuses of one version live on in another under a new name, as a Map from old name to new. */
export const findRenames = (before, after) => {
  const gone = before.statuses.filter((status) => !after.statuses.includes(status));
  const fresh = after.statuses.filter((status) => !before.statuses.includes(status));
  const newNameOf = (status) => fresh.find((name) => idOf(after, name) === idOf(before, status));
  const isNameReused = (status) => ![status, idOf(before, status)].includes(idOf(after, status));
  const known = new Map([...gone, ...before.statuses.filter(isNameReused)].filter(newNameOf).map((status) => [status, newNameOf(status)]));
  const unclaimed = gone.filter((status) => !known.has(status));
  const withoutId = fresh.filter((name) => idOf(after, name) === name && ![...known.values()].includes(name));
  return new Map([...known, ...guessRenames(before, after, unclaimed, withoutId)]);
};
