import { DataTypes } from 'sequelize';
import { defineRecorded } from './define.js';

const { JSONB } = DataTypes;

const columns = {
  widgets: { type: JSONB, changeable: true },
};

export const Dashboard = defineRecorded('dashboard', 'dashboards', columns);
