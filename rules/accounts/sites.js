// A retired site is `archived`. That only narrows what is offered: work that names it, such as a queued report, is still taken.
import { Problem } from '../problem.js';

/** The sites that new work is offered. */
export const sitesInUse = (sites) => sites.filter(({ archived }) => !archived);

/** A picker's options: the sites in use, and the chosen one even if it has been retired. */
export const siteOptions = (sites, chosenId) =>
  sites
    .filter(({ id, archived }) => !archived || id === chosenId)
    .map(({ id, name, archived }) => ({ value: id, label: archived ? `${name} (retired)` : name }));

/** Throws if retiring a site would leave none to report at. */
export const assertCanRetire = (site, sites) => {
  if (sitesInUse(sites).every(({ id }) => id === site.id)) {
    throw new Problem('conflict', 'An organization needs a site in use. Add or bring back another first.', { current: site });
  }
};
