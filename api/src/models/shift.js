import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, TEXT, UUID } = DataTypes;

const columns = {
  memberId: UUID,
  siteId: UUID,
  start: DATE,
  end: { type: DATE, changeable: true },
  endedBy: { type: UUID, changeable: true },
  endReason: { type: TEXT, changeable: true },
};

export const Shift = defineRecorded('shift', 'shifts', columns);
