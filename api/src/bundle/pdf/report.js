// The report as it stands, with what each corrected entry first said.
import { valueAt } from '#rules/cases/changes';
import { compileForm } from '#rules/forms/compile';
import { answerRows } from '#rules/forms/format';
import { describeEntry } from '#rules/history/entries';
import { capitalize } from '#rules/text';
import { fact, label, paragraph, remark, section, small, strong, subheading, table, title } from './blocks.js';

const CORRECTED = 'Corrected. See Corrections for the original.';

const marked = ({ incident }, path) => incident.revisions[path]?.corrected && remark(CORRECTED);

const entryFact = (file, path) => {
  const { label: name, text } = describeEntry(path, valueAt(file.incident, path), file);
  return fact(name, text, marked(file, path));
};

export const cover = (file) => {
  const { incident, organization, type, workflow, exported, nameOf, when } = file;
  const { number, severity, reportedSeverity, status, closedAt, assigneeId, filedAt, submittedAt } = incident;
  return [
    paragraph(label(`${organization.name} · Case #${number}`), title(incident.title), marked(file, 'title')),
    paragraph(small(`Exported by ${nameOf(exported.actorId)} on ${when(exported.at)}. Times are those of the site, in ${file.zone}.`)),
    ...section('Summary', [
      fact('Type', type.name, small(`Form version ${type.version}`)),
      fact('Status', closedAt ? `${status}, on ${when(closedAt)}` : status, small(`Workflow "${workflow.name}", version ${workflow.version}`)),
      fact('Severity', capitalize(severity), severity !== reportedSeverity && small(`Reported as ${reportedSeverity}`), marked(file, 'severity')),
      ...['siteId', 'location', 'occurredAt'].map((path) => entryFact(file, path)),
      fact('Reported by', nameOf(incident.reporterId), incident.sourceEventId && small('From an event of another security platform')),
      fact('Submitted', when(filedAt), when(filedAt) !== when(submittedAt) && small(`Reached the server on ${when(submittedAt)}`)),
      fact('Assigned to', assigneeId ? nameOf(assigneeId) : 'Nobody'),
    ]),
  ];
};

export const answers = (file) => {
  const answered = answerRows(compileForm(file.type.fields), file.incident.answers);
  const rows = answered.flatMap(({ path, label: name, text, group }, index) => {
    const [key] = path.split('.');
    const endsEntry = answered[index + 1]?.path.split('.')[0] !== key;
    return [
      ...(group === (answered[index - 1]?.group ?? null) ? [] : [subheading(group ?? 'Further questions')]),
      fact(name, text, endsEntry && marked(file, `answers.${key}`)),
    ];
  });
  return section('Answers', rows, 'No question was answered.');
};

export const persons = (file) => {
  const columns = [
    ['Name', 0.4],
    ['Role', 0.2],
    ['Contact', 0.4],
  ];
  const rows = file.incident.persons.map(({ name, role, contact }) => [strong(name), capitalize(role), contact]);
  const mark = marked(file, 'persons');
  return section('Persons involved', [...table(columns, rows), ...(mark ? [paragraph(mark)] : [])], 'Nobody was named.');
};

export const corrections = (file) => {
  const { incident, history, when } = file;
  const rows = Object.entries(incident.revisions).flatMap(([path, { corrected, original }]) => {
    if (!corrected) return [];
    const [was, is] = [original, valueAt(incident, path)].map((value) => describeEntry(path, value, file));
    const reasons = history
      .filter(({ action, after }) => action === 'correct' && after.revisions?.[path]?.version === after.version)
      .map(({ words, at, reason }) => remark(`Corrected by ${words.who} on ${when(at)}: ${reason}`));
    return [fact(is.label, small('Originally'), was.text, small('Now'), is.text, ...reasons)];
  });
  return section('Corrections', rows, 'Nothing has been corrected.');
};
