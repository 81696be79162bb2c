import { importFolder } from './utils/modules.js';

const controllers = await importFolder(new URL('./controllers/', import.meta.url));

/** The table of every route, each with the name of its controller as `resource`. */
export const routes = controllers.flatMap(([resource, controller]) => controller.default.routes.map((route) => ({ resource, ...route })));
