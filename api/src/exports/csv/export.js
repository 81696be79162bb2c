import { setImmediate } from 'node:timers/promises';
import { formatAnswer } from '#rules/forms/format';
import { MINUTE } from '#rules/time/clock';
import { zoneStateAt } from '#rules/time/zones';
import { countByTypeVersion, listIncidentsToExport, newestNumber } from '../../models/incident-lists.js';
import { Member } from '../../models/member.js';
import { Site } from '../../models/site.js';
import { Type } from '../../models/type.js';
import { definitionVersion } from '../../settings/definitions.js';
import { answerColumns } from './answers.js';
import { BYTE_ORDER_MARK, cell, END_OF_ROW } from './cells.js';

// Small enough that no statement keeps the embedded database's one connection for long.
const PAGE = 200;
const SURVEY_STRIDE = 10_000;

const PERSON = { kind: 'person' };
const onSiteClock = (time, { timeZone }) => new Date(time + zoneStateAt(timeZone, time).offset * MINUTE).toISOString().slice(0, 19).replace('T', ' ');

const COLUMNS = [
  ['Number', (incident) => incident.number],
  ['Title', (incident) => incident.title],
  ['Type', (incident, { typeNames }) => typeNames.get(incident.typeId)],
  ['Severity', (incident) => incident.severity],
  ['Status', (incident) => incident.status],
  ['Site', (_incident, { site }) => site.name],
  ['Location', (incident) => incident.location],
  ['Occurred (site time)', (incident, { site }) => onSiteClock(incident.occurred, site)],
  ['Time zone', (incident, { site }) => zoneStateAt(site.timeZone, incident.occurred).label],
  ['Occurred (UTC)', (incident) => incident.occurredAt],
  ['Submitted (UTC)', (incident) => incident.submittedAt],
  ['Due (UTC)', (incident) => incident.dueAt],
  ['Closed (UTC)', (incident) => incident.closedAt],
  ['Reporter', (incident, { names }) => names.get(incident.reporterId)],
  ['Assignee', (incident, { names }) => names.get(incident.assigneeId)],
  ['Persons', (incident) => incident.persons.map((person) => formatAnswer(PERSON, person)).join('\n')],
  ['Corrected', (incident) => (incident.corrected ? 'Yes' : 'No')],
  ['Form version', (incident) => incident.typeVersion],
  ['Incident id', (incident) => incident.id],
];
const HEADINGS = COLUMNS.map(([heading]) => heading);

/** What an export would hold now: `{ count, newest, versions }`. The header row must be known before the first row is sent. */
export const surveyExport = async (actor, filters) => {
  const newest = await newestNumber(actor);
  const versions = new Map();
  let count = 0;
  for (let top = newest; top > 0; top -= SURVEY_STRIDE) {
    const groups = await countByTypeVersion(actor, filters, { above: top - SURVEY_STRIDE, upTo: top });
    for (const group of groups) {
      count += group.count;
      versions.set(`${group.typeId} ${group.typeVersion}`, await definitionVersion('type', actor.orgId, group.typeId, group.typeVersion));
    }
    await setImmediate();
  }
  return { count, newest, versions };
};

const lookups = async (orgId) => {
  const sites = await Site.findAll({ where: { orgId }, attributes: ['id', 'name', 'timeZone'] });
  const members = await Member.findAll({ where: { orgId }, attributes: ['id', 'displayName'] });
  const types = await Type.findAll({ where: { orgId }, attributes: ['id', 'name'] });
  return {
    sites: new Map(sites.map((site) => [site.id, site])),
    names: new Map(members.map(({ id, displayName }) => [id, displayName])),
    typeNames: new Map(types.map(({ id, name }) => [id, name])),
  };
};

// The database reads the next page while this one is written out.
async function* pagesOf(actor, filters, newest) {
  const pageBefore = (before) => listIncidentsToExport(actor, filters, { before, limit: PAGE });
  let next = pageBefore(newest + 1);
  while (next) {
    const page = await next;
    next = page.length === PAGE && pageBefore(page.at(-1).number);
    // If the caller hangs up, nobody awaits this page. Otherwise its failure is thrown above.
    if (next) next.catch(() => {});
    await setImmediate();
    yield page;
  }
}

/** The text of a surveyed export, a page at a time. */
export async function* csvChunks(actor, filters, { newest, versions }) {
  let known = await lookups(actor.orgId);
  const { headings, writers } = answerColumns([...versions.values()], known.typeNames, HEADINGS);
  yield BYTE_ORDER_MARK + [...HEADINGS, ...headings].map(cell).join() + END_OF_ROW;

  const isKnown = ({ siteId, assigneeId }) => known.sites.has(siteId) && (!assigneeId || known.names.has(assigneeId));
  const lineOf = (incident) => {
    const type = versions.get(`${incident.typeId} ${incident.typeVersion}`);
    // This case came to match the filters after the export began, and its answers have no columns.
    if (!type) return '';
    const around = { site: known.sites.get(incident.siteId), names: known.names, typeNames: known.typeNames };
    return COLUMNS.map(([, read]) => cell(read(incident, around))).join() + writers.get(type)(incident.answers) + END_OF_ROW;
  };
  for await (const page of pagesOf(actor, filters, newest)) {
    if (!page.every(isKnown)) known = await lookups(actor.orgId);
    yield page.map(lineOf).join('');
  }
}
