import { newSiteInput, siteChangeInput } from '#rules/accounts/inputs';
import { assertCanRetire } from '#rules/accounts/sites';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { Site } from '../models/site.js';
import { created, updated } from '../record/changes.js';
import { roster, rosterQuery } from '../settings/lists.js';
import { sitesOf } from '../settings/sites.js';

const router = createRouter();
const roles = ['director'];

const readSite = async (actor, id) => {
  const site = await Site.findOne({ where: { id, orgId: actor.orgId } });
  if (!site) throw new Problem('not_found');
  return site;
};

router.get('/sites', { summary: 'List the sites', roles: ROLES, query: rosterQuery }, ({ actor, query }) => roster('sites', actor.orgId, query));

router.post('/sites', { summary: 'Add a site', roles, body: newSiteInput, records: 'site' }, async ({ actor, body, now, writeId, write }) => {
  await write(() => [created('site', { ...body, archived: false, id: writeId, orgId: actor.orgId, createdAt: now })]);
  return readSite(actor, writeId);
});

router.put(
  '/sites/:id',
  { summary: "Change a site's name or time zone, or retire it or bring it back", roles, body: siteChangeInput, records: 'site' },
  async ({ actor, params, body, write }) => {
    const decide = async () => {
      const site = await readSite(actor, params.id);
      if (body.archived) assertCanRetire(site, await sitesOf(actor.orgId));
      return [updated('site', site, body)];
    };
    await write(decide, { locked: true });
    return readSite(actor, params.id);
  }
);

export default router;
