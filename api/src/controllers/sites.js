import { newSiteInput, siteChangeInput } from '#rules/accounts/inputs';
import { assertCanRetire } from '#rules/accounts/sites';
import { ROLES } from '#rules/vocabulary';
import { createRouter, wholeListPage, wholeListQuery } from '../middleware/router.js';
import { listInOrganization, readInOrganization } from '../models/in-organization.js';
import { Site, sitesOf } from '../models/site.js';
import { created, updated } from '../record/changes.js';

const router = createRouter();
const roles = ['director'];

router.get('/sites', { summary: 'List the sites', roles: ROLES, query: wholeListQuery }, async ({ actor, query }) =>
  wholeListPage(await listInOrganization(Site, actor, query), query)
);

router.post('/sites', { summary: 'Add a site', roles, body: newSiteInput, records: 'site' }, async ({ actor, body, now, writeId, write }) => {
  await write(() => [created('site', { ...body, archived: false, id: writeId, orgId: actor.orgId, createdAt: now })]);
  return readInOrganization(Site, actor, writeId);
});

router.put(
  '/sites/:id',
  { summary: "Change a site's name or time zone, or retire it or bring it back", roles, body: siteChangeInput, records: 'site' },
  async ({ actor, params, body, write }) => {
    const decide = async () => {
      const site = await readInOrganization(Site, actor, params.id);
      if (body.archived) assertCanRetire(site, await sitesOf(actor.orgId));
      return [updated('site', site, body)];
    };
    await write(decide, { locked: true });
    return readInOrganization(Site, actor, params.id);
  }
);

export default router;
