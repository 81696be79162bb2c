import { sitesInUse } from '../accounts/sites.js';
import { fold } from '../text.js';

const squeeze = (name) => fold(name).replace(/[\s_\u200b]/g, '');

/** The site that a sender names, whatever the case or spacing, or undefined if none or several have that name. One in use goes first. */
export const matchSite = (sites, name) => {
  const named = (reduce) => sites.filter((site) => reduce(site.name) === reduce(name));
  const candidates = [named(fold), named(squeeze)].flatMap((found) => [sitesInUse(found), found]);
  return candidates.find((found) => found.length === 1)?.[0];
};

/** The time zone that all the sites share, if they do. */
export const sharedZone = (sites) => (sites.every(({ timeZone }) => timeZone === sites[0].timeZone) ? sites[0]?.timeZone : undefined);
