// A report's entries as people read them. A path is `location`, `answers.injured.<row>.name` and so on, as in a case's `revisions`.
import { idsAt, isRowPath, splitPath, valueAt } from '../cases/rows.js';
import { compileForm } from '../forms/compile.js';
import { formatAnswer, rowTitle } from '../forms/format.js';
import { isAnswered, own } from '../forms/values.js';
import { capitalize } from '../text.js';
import { formatDateTime } from '../time/clock.js';

const PERSON = { kind: 'person', label: 'Person' };

const PERSON_PARTS = [
  { key: 'name', label: 'Name' },
  { key: 'role', label: 'Role', format: capitalize },
  { key: 'contact', label: 'Contact' },
];

const FIXED = {
  title: { label: 'Title' },
  severity: { label: 'Severity', format: capitalize },
  siteId: { label: 'Site', format: (siteId, { sites }) => sites.find(({ id }) => id === siteId)?.name },
  location: { label: 'Location' },
  occurredAt: { label: 'Occurred at', format: (time, { zone }) => formatDateTime(time, zone) },
  persons: { label: 'Persons involved', format: (persons) => persons.map((person) => formatAnswer(PERSON, person)).join('\n') },
};

/** "Location: Gate 3", or "Injury? Yes". */
export const labelled = (label, text) => `${label}${/[?:]$/.test(label) ? '' : ':'} ${text}`;

const questionOf = (key, type) => compileForm(type.fields).questions.get(key)?.field ?? { label: key };

/** The fields that each row of a list has, in order. */
export const rowFieldsOf = (list, type) => {
  const { answerKey } = splitPath(list);
  if (answerKey === undefined) return PERSON_PARTS;
  const nodes = compileForm(type.fields).top.byKey.get(answerKey)?.rows?.nodes ?? [];
  return nodes.filter(({ kind }) => kind.hasAnswer).map(({ field }) => field);
};

const textOf = (field, value, context) => (value != null && field.format ? field.format(value, context) : formatAnswer(field, value));

const rowLines = (fields, row) =>
  fields.filter(({ key }) => isAnswered(own(row, key))).map((field) => labelled(field.label, textOf(field, own(row, field.key))));

const fieldAt = (path, type) => {
  const { top, answerKey, rowId, key } = splitPath(path);
  if (rowId === undefined) return own(FIXED, top) ?? questionOf(answerKey, type);
  const fields = rowFieldsOf(top, type);
  if (key !== undefined) return fields.find((field) => field.key === key) ?? { label: key };
  const { label } = answerKey === undefined ? PERSON : questionOf(answerKey, type);
  return { label, format: (row) => rowLines(fields, row).join('\n') };
};

/** An entry as `{ label, text, given }`, in the words of the case's own `type` version and its site's `zone`. `sites` names ids. */
export const describeEntry = (path, value, context) => {
  const field = fieldAt(path, context.type);
  const text = textOf(field, value, context);
  return { label: field.label, text: text || (path.startsWith('answers.') ? 'Not answered' : 'Not given'), given: Boolean(text) };
};

const atSite = (siteId, context) => ({ ...context, zone: context.sites.find(({ id }) => id === siteId)?.timeZone ?? context.zone });

/** An entry of a report, with any time on the clocks of that report's own site. */
export const describeEntryIn = (report, path, context) => describeEntry(path, valueAt(report, path), atSite(report.siteId, context));

/** What a corrected entry first said, with any time on the clocks of the site first reported. */
export const describeOriginal = ({ revisions, siteId }, path, context) =>
  describeEntry(path, revisions[path].original, atSite(revisions.siteId?.original ?? siteId, context));

/** The title of the row that a path lies in, such as "Injured person 2", by its place in the first of some reports that has it. */
export const rowTitleAt = (path, type, ...reports) => {
  const { top, rowId } = splitPath(path);
  if (rowId === undefined) return undefined;
  const field = fieldAt(`${top}.${rowId}`, type);
  const index = reports.map((report) => idsAt(report, top).indexOf(rowId)).find((place) => place >= 0);
  return index === undefined ? field.label : rowTitle(field, index);
};

/** How an entry differs between two reports: `{ label, was, is }`, and for a whole row the `verb` "added" or "removed". */
export const describeChange = (path, before, after, context) => {
  const [was, is] = [before, after].map((report) => describeEntryIn(report, path, context));
  const row = rowTitleAt(path, context.type, after, before);
  if (!isRowPath(path)) return { label: row ? `${row}: ${is.label}` : is.label, verb: undefined, was, is };
  return { label: row ?? is.label, verb: valueAt(after, path) ? 'added' : 'removed', was, is };
};
