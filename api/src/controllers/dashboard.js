import { invalid } from '#rules/problem';
import { decideLayout, layoutInput, spanInput } from '#rules/dashboard/layout';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { readLayout } from '../models/dashboard.js';
import { Site } from '../models/site.js';
import { Type } from '../models/type.js';
import { created, updated } from '../record/changes.js';
import { withFigures } from '../dashboard/figures.js';

const router = createRouter();

const assertOwnFilters = async ({ orgId }, widgets) => {
  for (const [key, Model] of Object.entries({ siteId: Site, typeId: Type })) {
    const own = new Set((await Model.findAll({ where: { orgId }, attributes: ['id'] })).map(({ id }) => id));
    const foreign = widgets.find(({ filter }) => filter[key] && !own.has(filter[key]));
    if (foreign) throw invalid({ [`widgets.${foreign.position}.filter.${key}`]: "Choose one of your organization's own." });
  }
};

router.get('/dashboard', { summary: "Read the dashboard's layout", roles: ROLES }, ({ actor }) => readLayout(actor));

router.put(
  '/dashboard',
  { summary: 'Arrange the dashboard; 409 if its version has moved on', roles: ['director'], body: layoutInput, records: 'dashboard' },
  async ({ actor, body, writeId, write }) => {
    const decide = async () => {
      await assertOwnFilters(actor, body.widgets);
      const layout = await readLayout(actor);
      const columns = decideLayout(layout, body);
      return [layout.id ? updated('dashboard', layout, columns) : created('dashboard', { ...columns, id: writeId, orgId: actor.orgId })];
    };
    await write(decide, { locked: true });
    return readLayout(actor);
  }
);

router.get(
  '/dashboard/data',
  { summary: "Read each widget's figures for a span", roles: ROLES, query: spanInput },
  async ({ actor, query, now }) => ({
    widgets: await withFigures(actor, (await readLayout(actor)).widgets, query, now),
  })
);

export default router;
