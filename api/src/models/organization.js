import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT } = DataTypes;

const columns = {
  name: { type: TEXT, changeable: true },
  createdAt: DATE,
};

export const Organization = defineRecorded('organization', 'organizations', columns, { defaultScope: { attributes: { exclude: ['orgId'] } } });
