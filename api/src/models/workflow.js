import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { defineRecorded } from './define.js';

const { INTEGER, JSONB, TEXT } = DataTypes;

const columns = {
  version: { type: INTEGER, changeable: true },
  name: { type: TEXT, changeable: true },
  statuses: { type: JSONB, changeable: true },
  statusIds: { type: JSONB, changeable: true },
  transitions: { type: JSONB, changeable: true },
  closedStatuses: { type: JSONB, changeable: true },
  dueHours: { type: JSONB, changeable: true },
};

export const Workflow = defineRecorded('workflow', 'workflows', columns, { governs: true });

/** The statuses of every version of the organization's workflows, newest first, with repeats. */
export const statusesEverUsed = async ({ orgId }) => {
  const published = await rows(
    sql`SELECT after -> 'statuses' AS statuses FROM audit_events WHERE "orgId" = ${orgId} AND entity = 'workflow' ORDER BY seq DESC`
  );
  return published.flatMap(({ statuses }) => statuses);
};
