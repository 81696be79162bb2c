import { DataTypes, fn, Op } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { TEXT, UUID } = DataTypes;

const columns = {
  hash: { type: TEXT, primaryKey: true },
  orgId: UUID,
  subjectId: UUID,
};

export const Code = defineUnrecorded('codes', columns);

/** An organization's rows of `Invite` or `Reset` that can still be used and have the values in `where`. */
export const openGrants = (model, orgId, where) => model.findAll({ where: { ...where, orgId, state: 'pending', expiresAt: { [Op.gt]: fn('now') } } });
