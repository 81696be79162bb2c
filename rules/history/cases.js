import { changedPaths } from '../cases/revisions.js';
import { idsAt, listsIn, rowsAt, splitPath, withRowIds } from '../cases/rows.js';
import { compileForm } from '../forms/compile.js';
import { quote } from '../forms/values.js';
import { capitalize, countOf } from '../text.js';
import { formatDateTime } from '../time/clock.js';
import { describeChange } from './entries.js';

// Longer values go on lines of their own, beneath the sentence.
const SHORT = 60;

// The case's entries before and after an audit event. Events from version 1.0.0 have no `rowIds`, so their rows are matched here.
const statesOf = ({ before, after }) => {
  if (after.rowIds) return [before, after];
  const unresized = listsIn(after).filter((list) => rowsAt(before, list).length === rowsAt(after, list).length);
  return [before, withRowIds(before, after, 'new', Object.fromEntries(unresized.map((list) => [list, idsAt(before, list)])))];
};

const changesOf = (event, context) => {
  const [before, after] = statesOf(event);
  const order = [...compileForm(context.type.fields).questions.keys()];
  const placeOf = (path) => order.indexOf(splitPath(path).answerKey);
  return changedPaths(before, after)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((path) => {
      const change = describeChange(path, before, after, context);
      const isShort = !change.verb && [change.was, change.is].every(({ text }) => text.length <= SHORT && !text.includes('\n'));
      return { ...change, name: path.startsWith('answers.') ? quote(change.label) : change.label, isShort };
    });
};

const inOneLine = ({ name, was, is }, verb) => {
  if (!was.given) return `${name} given as ${is.text}`;
  return is.given ? `${name} ${verb} from ${was.text} to ${is.text}` : `${name} cleared (it was ${was.text})`;
};

// A change as `[sentence, ...details]`.
const wordsOf = (change, verb) => {
  const { name, was, is } = change;
  if (change.isShort) return [inOneLine(change, verb)];
  if (change.verb) return [`${name} ${change.verb}`, (change.verb === 'added' ? is : was).text];
  return [`${name} ${verb}`, `Before: ${was.text}`, `After: ${is.text}`];
};

const linesOf = (changes, verb) => changes.map((change) => wordsOf(change, verb).join('\n'));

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
  const [sentence, ...details] =
    changes.length === 1
      ? wordsOf(changes[0], 'corrected')
      : [`${countOf(changes.length, 'entry', 'entries')} corrected`, ...linesOf(changes, 'corrected')];
  // A correction made during a transition has the transition's note as its reason, and that note is shown there.
  return { sentence, details, ...(context.movedTo && { reason: `Changed while moving to ${context.movedTo}` }) };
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
