import { MINUTE } from '#rules/time/clock';
import { upkeep } from '../db/embedded/upkeep.js';
import { isEmbedded } from '../db/sequelize.js';
import { repeat } from '../utils/repeat.js';

export const start = () => (isEmbedded ? repeat('upkeep', MINUTE, upkeep) : undefined);
