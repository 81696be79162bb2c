// Queued work in words that a colleague can read: for the Sync screen, for sharing, and for the note that a conflict leaves.
import { valueAt } from '#rules/cases/rows';
import { compileForm } from '#rules/forms/compile';
import { answerRows, formatAnswer } from '#rules/forms/format';
import { describeEntry, rowTitleAt } from '#rules/history/entries';
import { capitalize } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import { cacheState } from './cache';
import { deviceZone } from '../session/clock';

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');
const labelled = (label, value) => `${label}${/[?:]$/.test(label) ? '' : ':'} ${value || '(cleared)'}`;
const findIn = (list, id) =>
  cacheState
    .get()
    .get(list)
    ?.find((row) => row.id === id);
const personText = ({ name, role, contact }) => [name, role && `(${role})`, contact].filter(Boolean).join(' ');

export const zoneOfSite = (siteId) => findIn('/sites', siteId)?.timeZone ?? deviceZone();

export const nameOfMember = (id) => findIn('/members', id)?.displayName ?? 'a colleague';

/** "#12", or the title of a report that has no number yet. */
export const nameOfCase = ({ number, title }) => (number ? `#${number}` : `"${title}"`);

const plainLines = ({ title, severity, siteId, location, occurredAt, persons }, zone, site = findIn('/sites', siteId)) =>
  [
    ['Title', title],
    ['Severity', severity && capitalize(severity)],
    ['Site', site?.name],
    ['Location', location],
    ['Occurred', Date.parse(occurredAt) ? formatDateTime(occurredAt, zone) : occurredAt],
    ['Persons', persons?.map(personText).join('; ')],
  ].filter(([, value]) => value != null);

/** A report or a draft, with every answer under its question. */
export const describeReport = (content, type, site = findIn('/sites', content.siteId)) =>
  lines(
    `${type.name} report`,
    plainLines(content, site?.timeZone ?? deviceZone(), site).map(([label, value]) => value && labelled(label, value)),
    answerRows(compileForm(type.fields), content.answers).map(({ group, label, text }) => labelled(group ? `${group}, ${label}` : label, text)),
    content.media?.length > 0 && `Attachments: ${content.media.length}`
  );

const changeLines = ({ incident, type }, { answers, ...plain }) => [
  ...plainLines(plain, zoneOfSite(plain.siteId ?? incident.siteId)).map(([label, value]) => labelled(label, value)),
  ...Object.entries(answers ?? {}).map(([key, value]) => {
    const { field } = compileForm(type.fields).questions.get(key);
    return labelled(field.label, formatAnswer(field, value));
  }),
];

const ROW_VERBS = { add: 'added', change: 'changed', remove: 'removed' };

// A changed row is given whole, so that a reader can tell which one it was after the list has moved on.
const rowLines = ({ incident, type }, rows = []) =>
  rows.flatMap(({ list, rowId, action, values }) => {
    const path = `${list}.${rowId}`;
    const textOf = (at, value) => describeEntry(at, value, { type });
    const title = `${rowTitleAt(path, type, incident)} ${ROW_VERBS[action]}`;
    const row = textOf(path, action === 'add' ? values : valueAt(incident, path)).text.replace(/\n/g, '; ');
    const changed = Object.entries(action === 'change' ? values : {}).map(([key, value]) => textOf(`${path}.${key}`, value));
    return [`${title} (${row})`, ...changed.map(({ label, text, given }) => labelled(label, given && text))];
  });

export const describeTransition = (caseContext, { from, to, answers, rows, note }) =>
  lines(`Move from ${from} to ${to}`, changeLines(caseContext, { answers }), rowLines(caseContext, rows), note && labelled('Note', note));

export const describeCorrection = (caseContext, { changes, rows, reason }) =>
  lines('Correction', changeLines(caseContext, changes), rowLines(caseContext, rows), labelled('Reason', reason));

/** When a queued write was made, on its site's clocks. */
export const timeOfWrite = ({ stamp, zone }) => formatDateTime(stamp.madeAt, zone ?? deviceZone());

/** A queued write as it is shared: what it is, who made it and when, and all that was typed. */
export const describeWrite = (write, author) =>
  [`${write.summary}\n${author}, ${timeOfWrite(write)}`, write.text !== write.summary && write.text].filter(Boolean).join('\n\n');
