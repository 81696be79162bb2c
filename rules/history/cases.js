import { valueAt } from '../cases/changes.js';
import { movedFields } from '../cases/decision.js';
import { compileForm } from '../forms/compile.js';
import { quote } from '../forms/values.js';
import { capitalize, countOf } from '../text.js';
import { formatDateTime } from '../time/clock.js';
import { describeEntry } from './entries.js';

// Longer values would bury the sentence, so they go beneath it.
const SHORT = 60;

const changesOf = ({ before, after }, context) => {
  const order = [...compileForm(context.type.fields).questions.keys()].map((key) => `answers.${key}`);
  const paths = movedFields(before, after).map(([path]) => path);
  return paths
    .sort((a, b) => order.indexOf(a) - order.indexOf(b))
    .map((path) => {
      const [was, is] = [before, after].map((state) => describeEntry(path, valueAt(state, path), context));
      const isShort = [was, is].every(({ text }) => text.length <= SHORT && !text.includes('\n'));
      return { name: path.startsWith('answers.') ? quote(is.label) : is.label, was, is, isShort };
    });
};

const inOneLine = ({ name, was, is }, verb) => {
  if (!was.given) return `${name} given as ${is.text}`;
  return is.given ? `${name} ${verb} from ${was.text} to ${is.text}` : `${name} cleared (it was ${was.text})`;
};

const inFull = ({ was, is }) => [`Before: ${was.text}`, `After: ${is.text}`];

const linesOf = (changes, verb) =>
  changes.map((change) => (change.isShort ? inOneLine(change, verb) : [`${change.name} ${verb}`, ...inFull(change)].join('\n')));

const assignment = ({ before, after }, { nameOf }) => {
  const [was, is] = [before.assigneeId, after.assigneeId];
  if (was && is) return `Reassigned from ${nameOf(was)} to ${nameOf(is)}`;
  return was ? `Unassigned from ${nameOf(was)}` : is && `Assigned to ${nameOf(is)}`;
};

const deadline = ({ after }, { zone }) => after.dueAt && `Next step due ${formatDateTime(after.dueAt, zone)}`;

const submit = ({ after }, { type }) => ({
  sentence: `Report submitted as case #${after.number}`,
  details: [`${type.name}, ${after.severity} severity: ${after.title}`, after.sourceEventId && 'It began as an event from another security platform'],
});

const correct = (event, context) => {
  const changes = changesOf(event, context);
  if (changes.length !== 1) {
    return { sentence: `${countOf(changes.length, 'entry', 'entries')} corrected`, details: linesOf(changes, 'corrected') };
  }
  const [change] = changes;
  return change.isShort ? inOneLine(change, 'corrected') : { sentence: `${change.name} corrected`, details: inFull(change) };
};

const transition = (event, context) => {
  const { before, after } = event;
  const reopened = before.closedAt && !after.closedAt;
  const way = `from ${before.status} to ${after.status}${after.transitionLabel ? ` by ${quote(after.transitionLabel)}` : ''}`;
  return {
    sentence: reopened ? `Reopened, ${way}` : `Moved ${way}`,
    details: [...linesOf(changesOf(event, context), 'changed'), deadline(event, context)],
  };
};

const move = (event, context) => {
  const { before, after } = event;
  const workflow = context.workflows.find(({ id }) => id === context.subject.workflowId);
  return {
    sentence: `Moved to version ${after.workflowVersion} of the workflow${workflow ? ` ${quote(workflow.name)}` : ''}`,
    details: [before.status !== after.status && `Its status ${before.status} became ${after.status}`, deadline(event, context)],
  };
};

const automation = (event, context) => {
  const alerted = context.type.automations?.find(({ name }) => name === event.reason)?.alertRoles ?? [];
  const [sentence = 'Ran, and had nothing to change', ...details] = [
    ...linesOf(changesOf(event, context), 'raised'),
    assignment(event, context),
    ...alerted.map((role) => `${capitalize(role)}s alerted`),
  ].filter(Boolean);
  const cause = `Set off by ${context.nameOf(event.actorId)}`;
  return { sentence, details: [...details, cause], reason: null, who: `Automation ${quote(event.reason)}`, device: null };
};

export default {
  incident: {
    label: 'Cases',
    noun: 'Case',
    icon: 'file-document-outline',
    icons: {
      correct: 'pencil-outline',
      transition: 'arrow-right',
      assign: 'account-arrow-right-outline',
      move: 'sitemap-outline',
      automation: 'flash-outline',
    },
    actions: { submit, correct, transition, move, automation, assign: (event, context) => assignment(event, context) ?? 'Assignment confirmed' },
  },
};
