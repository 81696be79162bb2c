import { raiseOverdueAlerts } from '../models/deadline.js';
import { repeat } from '../utils/repeat.js';

export const start = () => repeat('overdue cases', 1000, raiseOverdueAlerts);
