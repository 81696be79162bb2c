import { pipeline } from 'node:stream/promises';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { noted } from '../record/changes.js';
import { csvChunks, surveyExport } from '../exports/csv/export.js';
import { filterInput } from '../cases/filters.js';

const router = createRouter();

router.get(
  '/incidents.csv',
  {
    summary: 'Export the matching incidents that the caller may see, as CSV',
    roles: ROLES,
    query: filterInput,
    media: 'text/csv',
    records: 'export',
  },
  async ({ actor, query, now, write, res }) => {
    const survey = await surveyExport(actor, query);
    // Recorded before the first byte leaves, so that hanging up early cannot hide an export.
    await write(() => [noted('export', 'csv', { filters: query, rows: survey.count })]);
    res.attachment(`incidents-${now.slice(0, 10)}.csv`);
    await pipeline(csvChunks(actor, query, survey), res).catch((error) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  }
);

export default router;
