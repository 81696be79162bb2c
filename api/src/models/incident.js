import { DataTypes } from 'sequelize';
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
