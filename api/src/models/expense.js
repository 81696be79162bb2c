import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { DATE, DATEONLY, DECIMAL, TEXT, UUID } = DataTypes;

const columns = {
  incidentId: UUID,
  memberId: UUID,
  amount: DECIMAL,
  currency: TEXT,
  category: TEXT,
  date: DATEONLY,
  receiptMediaId: UUID,
  createdAt: DATE,
  voidedAt: { type: DATE, changeable: true },
  voidedBy: { type: UUID, changeable: true },
  voidReason: { type: TEXT, changeable: true },
};

export const Expense = defineRecorded('expense', 'expenses', columns);
