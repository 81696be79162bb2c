import { dateInZone } from '#rules/time/clock';
import { saveFromServer } from '../services/device/files';
import { deviceZone, now } from '../services/session/clock';
import { reloadShown } from './source';

export const exportIncidents = (filters) => saveFromServer('/incidents.csv', filters, `incidents-${dateInZone(now(), deviceZone())}.csv`);

/** The export is itself recorded, so the case's history is loaded again. */
export const exportCase = ({ id, number }) => saveFromServer(`/incidents/${id}/export`, {}, `case-${number}.zip`).then(reloadShown);
