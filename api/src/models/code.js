import { DataTypes } from 'sequelize';
import { defineUnrecorded } from './define.js';

const { TEXT, UUID } = DataTypes;

const columns = {
  hash: { type: TEXT, primaryKey: true },
  orgId: UUID,
  subjectId: UUID,
};

export const Code = defineUnrecorded('codes', columns);
