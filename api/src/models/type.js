import { DataTypes } from 'sequelize';
import { rows, sql } from '../db/query.js';
import { defineRecorded } from './define.js';

const { BOOLEAN, INTEGER, JSONB, TEXT, UUID } = DataTypes;

const columns = {
  version: { type: INTEGER, changeable: true },
  name: { type: TEXT, changeable: true },
  defaultSeverity: { type: TEXT, changeable: true },
  workflowId: { type: UUID, changeable: true },
  fields: { type: JSONB, changeable: true },
  automations: { type: JSONB, changeable: true },
  archived: { type: BOOLEAN, changeable: true },
};

export const Type = defineRecorded('type', 'types', columns, { governs: true });

/** The field keys of every version of a type. */
export const fieldKeysEverUsed = async ({ orgId, id }) => {
  const found = await rows(
    sql`SELECT DISTINCT jsonb_path_query(after, 'strict $.fields.** ? (@.options.type() == "array").key') AS key
        FROM audit_events WHERE "entityId" = ${id} AND entity = 'type' AND "orgId" = ${orgId} ORDER BY 1`
  );
  return found.map(({ key }) => key);
};
