import { sitesInUse } from '../accounts/sites.js';
import { MAX_TITLE } from '../cases/content.js';
import { shorten } from '../forms/values.js';
import { capitalize } from '../text.js';
import { matchSite } from './sites.js';

/** An event's type in words: `door_forced`, `DOOR_FORCED`, `doorForced` and `door.forced` as "Door forced". A phrase stays as it is. */
export const titleOf = ({ eventType }) => {
  if (!/^[a-z][a-z._-]*$/i.test(eventType) || /^[A-Z]+$/.test(eventType)) return eventType;
  const spaced = eventType.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[._-]+/g, ' ');
  return capitalize(spaced.trim().toLowerCase());
};

/** The content of the report that an event begins. A place that is no known site becomes its location. */
export const reportFrom = (event, type, sites) => {
  const site = sites.find(({ id }) => id === event.siteId) ?? matchSite(sites, event.siteName);
  const inUse = sitesInUse(sites);
  return {
    typeId: type.id,
    title: shorten(titleOf(event), MAX_TITLE),
    siteId: (site ?? (inUse.length === 1 ? inUse[0] : undefined))?.id,
    severity: type.defaultSeverity,
    location: site ? '' : event.siteName,
    occurredAt: event.occurredAt,
    answers: {},
    persons: [],
    media: [],
  };
};
