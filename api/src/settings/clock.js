import { Site } from '../models/site.js';

/** The `clock` by which the rules judge a request's times at the site of a shift or a case. */
export const clockAt = async ({ siteId }, { actor, now }) => ({ now, madeAt: actor.device?.madeAt, zone: (await Site.findByPk(siteId)).timeZone });
