import { useState } from 'react';
import { checkReport } from '#rules/cases/content';
import { valueAt } from '#rules/drafts';
import { compileForm, fieldAt } from '#rules/forms/compile';
import { isSame, own } from '#rules/forms/values';
import { toIso } from '#rules/time/clock';
import { now } from '../../services/clock';

const ON_SCREEN = ['title', 'siteId', 'severity', 'location', 'occurredAt', 'persons', 'media'];

const judge = (content, type) => checkReport(content, { type, now: toIso(now()) });

const hasField = (type, path) =>
  path.startsWith('answers.') ? Boolean(fieldAt(compileForm(type.fields), path.slice('answers.'.length))) : ON_SCREEN.includes(path.split('.')[0]);

const attemptOf = ({ message, fields = {} }, content, type) => {
  const placeless = Object.keys(fields).filter((path) => !hasField(type, path));
  const general = Object.keys(fields).length === 0 ? message : placeless.map((path) => fields[path]).join(' ');
  return { fields: { ...fields }, general, content, foreseen: judge(content, type).fields };
};

/**
 * What is wrong with a report. Nothing is marked until Submit has been pressed, or the server has refused it; from then on each
 * mark goes as soon as its field is put right. `found` is new after every failed attempt, and `general` is what no field can show.
 */
const useProblems = (content, type, refused) => {
  const [attempt, setAttempt] = useState(() => refused && attemptOf(refused.problem, refused.body, type));
  const { fields: present, remaining } = judge(content, type);

  // Only the server can judge what the rules here did not foresee, so that stands until the field is changed.
  const stillStands = (path) => !own(attempt.foreseen, path) && isSame(valueAt(content, path), valueAt(attempt.content, path));
  const marks = Object.entries(attempt?.fields ?? {}).map(([path, message]) => [path, own(present, path) ?? (stillStands(path) && message)]);

  return {
    errors: Object.fromEntries(marks.filter(([, message]) => message)),
    remaining,
    found: attempt?.fields,
    general: attempt?.general,
    report: (problem) => setAttempt(attemptOf(problem, content, type)),
  };
};

export default useProblems;
