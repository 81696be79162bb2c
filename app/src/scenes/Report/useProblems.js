import { useState } from 'react';
import { occurredAtProblem } from '#rules/cases/content';
import { contentAt } from '#rules/drafts';
import { compileForm, fieldAt } from '#rules/forms/compile';
import { isSame, own } from '#rules/forms/values';
import { toIso } from '#rules/time/clock';
import { checkDraft } from '../../recoil/drafts';
import { now } from '../../services/session/clock';

const ON_SCREEN = ['clashes', 'title', 'siteId', 'severity', 'location', 'occurredAt', 'persons', 'media'];

const hasField = (type, path) =>
  path.startsWith('answers.') ? Boolean(fieldAt(compileForm(type.fields), path.slice('answers.'.length))) : ON_SCREEN.includes(path.split('.')[0]);

const attemptOf = ({ message, fields = {} }, draft, type) => {
  const placeless = Object.keys(fields).filter((path) => !hasField(type, path));
  const general = Object.keys(fields).length === 0 ? message : placeless.map((path) => fields[path]).join(' ');
  return { fields: { ...fields }, general, content: draft.content, foreseen: checkDraft(draft, type).fields };
};

/**
 * What is wrong with a report. Nothing is marked until Submit has been pressed, or the server has refused it; from then on each
 * mark goes as soon as its field is put right. Only a time in the future is marked at once.
 * `wrong` counts what stands in the way, marked or not. `found` is new after every failed attempt, and `general` is what no field can show.
 */
const useProblems = (draft, type, refused) => {
  const [attempt, setAttempt] = useState(() => refused && attemptOf(refused.problem, { content: refused.body }, type));
  const { content, fields: present, remaining } = checkDraft(draft, type);

  // A refusal that the app's own checks did not foresee cannot be checked again here, so it stays until its field changes.
  const stillStands = (path) => !own(attempt.foreseen, path) && isSame(contentAt(draft.content, path), contentAt(attempt.content, path));
  const messageNow = (path, message) => own(present, path) ?? (stillStands(path) && message);
  const marks = Object.entries(attempt?.fields ?? {}).map(([path, message]) => [path, messageNow(path, message)]);

  const early = ['occurredAt', occurredAtProblem(content.occurredAt, toIso(now()))];
  const errors = Object.fromEntries([...marks, early].filter(([, message]) => message));

  return {
    errors,
    wrong: Object.keys({ ...present, ...errors }).length,
    remaining,
    found: attempt?.fields,
    general: attempt?.general,
    dismiss: () => setAttempt(attempt && { ...attempt, general: '' }),
    report: (problem) => setAttempt(attemptOf(problem, draft, type)),
  };
};

export default useProblems;
