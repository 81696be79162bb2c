// The report as it stands, with what each corrected entry first said.
import { isWithin, removedRows, revisionsOf } from '#rules/cases/revisions';
import { idsAt, splitPath, valueAt } from '#rules/cases/rows';
import { compileForm } from '#rules/forms/compile';
import { answerRows } from '#rules/forms/format';
import { isSame } from '#rules/forms/values';
import { describeEntry, describeOriginal, rowTitleAt } from '#rules/history/entries';
import { applyEvent } from '#rules/record/fold';
import { capitalize } from '#rules/text';
import { fact, label, paragraph, remark, section, small, strong, subheading, table, title } from './blocks.js';

const CORRECTED = 'Corrected. See Corrections for the original.';

const marked = ({ incident }, path) => incident.revisions[path]?.corrected && remark(CORRECTED);

const entryFact = (gathered, path) => {
  const { label: name, text } = describeEntry(path, valueAt(gathered.incident, path), gathered);
  return fact(name, text, marked(gathered, path));
};

export const cover = (gathered) => {
  const { incident, organization, type, workflow, exported, nameOf, when } = gathered;
  const { number, severity, reportedSeverity, status, closedAt, assigneeId, filedAt, submittedAt } = incident;
  return [
    paragraph(label(`${organization.name} · Case #${number}`), title(incident.title), marked(gathered, 'title')),
    paragraph(small(`Exported by ${nameOf(exported.actorId)} on ${when(exported.at)}. Times are those of the site, in ${gathered.zone}.`)),
    ...section('Summary', [
      fact('Type', type.name, small(`Form version ${type.version}`)),
      fact('Status', closedAt ? `${status}, on ${when(closedAt)}` : status, small(`Workflow "${workflow.name}", version ${workflow.version}`)),
      fact('Severity', capitalize(severity), severity !== reportedSeverity && small(`Reported as ${reportedSeverity}`), marked(gathered, 'severity')),
      ...['siteId', 'location', 'occurredAt'].map((path) => entryFact(gathered, path)),
      fact('Reported by', nameOf(incident.reporterId), incident.sourceEventId && small('From an event of another security platform')),
      fact('Submitted', when(filedAt), when(filedAt) !== when(submittedAt) && small(`Reached the server on ${when(submittedAt)}`)),
      fact('Assigned to', assigneeId ? nameOf(assigneeId) : 'Nobody'),
    ]),
  ];
};

const withRowRevisions = (gathered) => ({ ...gathered, incident: { ...gathered.incident, revisions: revisionsOf(gathered.incident) } });

const addedMark = ({ incident }, rowPath) => incident.revisions[rowPath]?.corrected && remark('Added by a correction. See Corrections.');

// `answerRows` names a row by its place, and a revision by its id.
const answerFact = (gathered, { path, label: name, text }, startsGroup) => {
  const [key, place, rowKey] = path.split('.');
  if (rowKey === undefined) return fact(name, text, marked(gathered, `answers.${key}`));
  const rowPath = `answers.${key}.${idsAt(gathered.incident, `answers.${key}`)[place]}`;
  return fact(name, text, marked(gathered, `${rowPath}.${rowKey}`), startsGroup && addedMark(gathered, rowPath));
};

export const answers = (stored) => {
  const gathered = withRowRevisions(stored);
  const answered = answerRows(compileForm(gathered.type.fields), gathered.incident.answers);
  const rows = answered.flatMap((answer, index) => {
    const startsGroup = answer.group !== (answered[index - 1]?.group ?? null);
    return [...(startsGroup ? [subheading(answer.group ?? 'Further questions')] : []), answerFact(gathered, answer, startsGroup)];
  });
  return section('Answers', rows, 'No question was answered.');
};

export const persons = (stored) => {
  const { incident } = withRowRevisions(stored);
  const columns = [
    ['Name', 0.4],
    ['Role', 0.2],
    ['Contact', 0.4],
  ];
  const rows = incident.persons.map(({ name, role, contact }) => [strong(name), capitalize(role), contact]);
  const isCorrected = (id) => Object.entries(incident.revisions).some(([path, { corrected }]) => corrected && isWithin(path, `persons.${id}`));
  const marks = [
    ...idsAt(incident, 'persons').flatMap((id, index) => (isCorrected(id) ? [`${incident.persons[index].name}: ${CORRECTED}`] : [])),
    ...(removedRows(incident, 'persons').length > 0 ? ['A correction removed a person. See Corrections.'] : []),
  ];
  return section('Persons involved', [...table(columns, rows), ...marks.map((mark) => paragraph(remark(mark)))], 'Nobody was named.');
};

// The corrections in a case's history, by the path of each entry that they changed.
const correctionsByPath = (history) => {
  const byPath = new Map();
  let before;
  for (const event of history.filter(({ entity }) => entity === 'incident')) {
    const after = applyEvent(before, event);
    const revisions = event.action === 'correct' ? Object.entries(revisionsOf(after)) : [];
    for (const [path, { version }] of revisions) {
      const isChanged = version === after.version && (!byPath.has(path) || !isSame(valueAt(before, path), valueAt(after, path)));
      if (isChanged) byPath.set(path, [...(byPath.get(path) ?? []), event]);
    }
    before = after;
  }
  return byPath;
};

const whatChanged = (gathered, path) => {
  const { incident, type } = gathered;
  const [was, is] = [describeOriginal(incident, path, gathered), describeEntry(path, valueAt(incident, path), gathered)];
  const row = rowTitleAt(path, type, incident);
  const both = [small('Originally'), was.text, small('Now'), is.text];
  if (!row) return [is.label, ...both];
  if (splitPath(path).key !== undefined) return [`${row}: ${is.label}`, ...both];
  if (was.given === is.given) return was.given ? [row, ...both] : [row, small('Added, and then removed')];
  return was.given ? [row, small('Removed. It said'), was.text] : [row, small('Added'), is.text];
};

export const corrections = (stored) => {
  const gathered = withRowRevisions(stored);
  const byPath = correctionsByPath(gathered.history);
  const rows = Object.entries(gathered.incident.revisions).flatMap(([path, { corrected }]) => {
    if (!corrected) return [];
    const reasons = (byPath.get(path) ?? []).map(({ words, at, reason }) => remark(`Corrected by ${words.who} on ${gathered.when(at)}: ${reason}`));
    return [fact(...whatChanged(gathered, path), ...reasons)];
  });
  return section('Corrections', rows, 'Nothing has been corrected.');
};
