import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

const columns = {
  sourceId: UUID,
  sourceName: TEXT,
  externalId: TEXT,
  eventType: TEXT,
  occurredAt: DATE,
  timeNote: TEXT,
  siteName: TEXT,
  siteId: UUID,
  payload: JSONB,
  receivedAt: DATE,
  state: { type: TEXT, changeable: true },
  handledBy: { type: UUID, changeable: true },
  dismissReason: { type: TEXT, changeable: true },
  draftId: { type: UUID, changeable: true },
  incidentId: { type: UUID, changeable: true },
};

export const ExternalEvent = defineRecorded('event', 'external_events', columns);
