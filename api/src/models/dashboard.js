import { DataTypes } from 'sequelize';
import { FIRST_WIDGETS } from '#rules/dashboard/layout';
import { row, sql } from '../db/query.js';
import { defineRecorded } from './define.js';

const { INTEGER, JSONB } = DataTypes;

const columns = {
  widgets: { type: JSONB, changeable: true },
  version: { type: INTEGER, changeable: true, defaultValue: 1 },
};

export const Dashboard = defineRecorded('dashboard', 'dashboards', columns);

/** The layout of the member's organization. Until a director arranges one, it has no id and version 0. */
export const readLayout = async ({ orgId }) =>
  (await row(sql`SELECT * FROM dashboards WHERE "orgId" = ${orgId}`)) ?? { id: null, orgId, widgets: FIRST_WIDGETS, version: 0 };
