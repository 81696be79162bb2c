import { invalid } from '#rules/problem';
import { Site } from '../models/site.js';

export const unknownSite = () => invalid({ siteId: "Choose one of your organization's sites." });

export const sitesOf = (orgId) => Site.findAll({ where: { orgId } });

/** Throws on the field `siteId` unless it names a site of the member's organization. */
export const assertOwnSite = async ({ orgId }, id) => {
  if (!(await Site.findOne({ where: { id, orgId } }))) throw unknownSite();
};
