import { formatDateTime } from '#rules/time/clock';
import { notes, photosAndVideos } from './evidence.js';
import { renderPages } from './pages.js';
import { alterations, history, proof } from './proof.js';
import { answers, corrections, cover, persons } from './report.js';
import { expenses, risk, time } from './resources.js';

// Each takes the gathered case, with `nameOf(id)` and `when(time)`, and gives rows.
const SECTIONS = [alterations, cover, answers, persons, corrections, photosAndVideos, notes, time, expenses, risk, history, proof];

/** A gathered case as a PDF for people. */
export const casePdf = async (gatheredCase) => {
  const { incident, organization, exported, members, zone } = gatheredCase;
  const gathered = {
    ...gatheredCase,
    nameOf: (id) => members.find((member) => member.id === id)?.displayName ?? 'An unknown member',
    when: (moment) => formatDateTime(moment, zone),
  };
  const rows = await Promise.all(SECTIONS.map((rowsOf) => rowsOf(gathered)));
  return renderPages(rows.flat(), {
    footer: `${organization.name} · Case #${incident.number} · Exported ${gathered.when(exported.at)}`,
    info: { Title: `Case #${incident.number}: ${incident.title}`, Author: organization.name, Creator: 'SIMS', CreationDate: new Date(exported.at) },
  });
};
