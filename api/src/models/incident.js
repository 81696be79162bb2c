import { DataTypes } from 'sequelize';
import { canRead } from '#rules/access/cases';
import { Problem } from '#rules/problem';
import { row, rows, sql } from '../db/query.js';
import { casesVisibleTo } from './access.js';
import { defineRecorded } from './define.js';

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

const columns = {
  number: INTEGER,
  version: { type: INTEGER, changeable: true },
  typeId: UUID,
  typeVersion: INTEGER,
  workflowId: { type: UUID, changeable: true },
  workflowVersion: { type: INTEGER, changeable: true },
  siteId: { type: UUID, changeable: true },
  title: { type: TEXT, changeable: true },
  severity: { type: TEXT, changeable: true },
  reportedSeverity: TEXT,
  status: { type: TEXT, changeable: true },
  transitionLabel: { type: TEXT, changeable: true },
  answers: { type: JSONB, changeable: true, loggedInParts: true },
  location: { type: TEXT, changeable: true },
  occurredAt: { type: DATE, changeable: true },
  persons: { type: JSONB, changeable: true, loggedInParts: true },
  reporterId: UUID,
  assigneeId: { type: UUID, changeable: true },
  pastAssigneeIds: { type: JSONB, changeable: true },
  createdAt: DATE,
  filedAt: DATE,
  submittedAt: DATE,
  closedAt: { type: DATE, changeable: true },
  dueAt: { type: DATE, changeable: true },
  sourceEventId: UUID,
  rowIds: { type: JSONB, changeable: true, defaultValue: {}, loggedInParts: true },
  revisions: { type: JSONB, changeable: true, loggedInParts: true },
};

export const Incident = defineRecorded('incident', 'incidents', columns);

/** An incident of the member's organization, whoever may see it, or undefined. It is for a decision: a reply goes through `caseView`. */
export const storedIncident = async ({ orgId }, id) => {
  const found = await row(sql`SELECT * FROM incidents WHERE id = ${id} AND "orgId" = ${orgId}`, 'incident');
  delete found?.search;
  return found;
};

/** An incident that the member may open, or a 404. */
export const readIncident = async (actor, id) => {
  const incident = await storedIncident(actor, id);
  if (!incident || !canRead(incident, actor)) throw new Problem('not_found');
  return incident;
};

/** What puts the audit events of some cases into words, for those that the member may read. */
export const findCaseLabels = (actor, ids) =>
  rows(sql`SELECT id, number, "typeId", "typeVersion", "siteId" FROM incidents i WHERE id = ANY(${ids}::uuid[]) AND ${casesVisibleTo(actor)}`);

/** Whether any draft or incident has this id. */
export const isReportIdTaken = async (id) =>
  Boolean(await row(sql`SELECT id FROM drafts WHERE id = ${id} UNION SELECT id FROM incidents WHERE id = ${id}`));
