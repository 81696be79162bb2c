import { DataTypes } from 'sequelize';
import { voidColumns } from './amendments.js';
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
  ...voidColumns(),
};

export const Expense = defineRecorded('expense', 'expenses', columns);
