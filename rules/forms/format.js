import { formatDate } from '../time/clock.js';
import { isDate } from './kinds.js';
import { isAnswered, isMap, own } from './values.js';

/** The words shown for a stored option. Rewording an option changes these and never the stored value. */
export const optionLabel = (field, option) => own(field.optionLabels, option) ?? option;

/** The title of a repeat's row, such as "Injured person 2". */
export const rowTitle = (field, index) => `${field.label} ${index + 1}`;

const plain = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

const listAnswers = (fields, answers, at, group) =>
  (fields ?? []).flatMap((field) => {
    const { key, label, kind } = field;
    if (kind === 'section') return listAnswers(field.fields, answers, at, at ? group : label);
    const value = own(answers, key);
    if (!isAnswered(value)) return [];
    if (kind === 'repeat' && Array.isArray(value)) {
      return value.flatMap((row, index) => listAnswers(field.fields, row, `${key}.${index}.`, rowTitle(field, index)));
    }
    return [{ path: `${at}${key}`, key, label, field, text: formatAnswer(field, value), group }];
  });

const formatPerson = (person) => {
  const [name, role, contact] = [person.name, person.role, person.contact].map((part) => (isAnswered(part) ? plain(part) : ''));
  return [`${name}${role && ` (${role})`}`.trim(), contact].filter(Boolean).join(', ');
};

const formatRow = (field, row, index) => {
  const parts = listAnswers(field.fields, row, '', null).map(({ label, text }) => `${label}${/[?:]$/.test(label) ? '' : ':'} ${text}`);
  return `${index + 1}. ${parts.join('; ')}`;
};

/** An answer as text for people; empty if there is none. A draft's unfinished answer is shown as it was typed. */
export const formatAnswer = (field, value) => {
  if (!isAnswered(value)) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field.kind === 'choice' && typeof value === 'string') return optionLabel(field, value);
  if (field.kind === 'date' && isDate(value)) return formatDate(value);
  if (field.kind === 'person' && isMap(value)) return formatPerson(value);
  if (field.kind === 'multi' && Array.isArray(value)) return value.map((option) => optionLabel(field, plain(option))).join(', ');
  if (field.kind === 'repeat' && Array.isArray(value)) return value.map((row, index) => formatRow(field, row, index)).join('\n');
  return plain(value);
};

/** The answered questions in form order, as `{ path, key, label, field, text, group }`; `group` is the title of the section or row, or null. */
export const answerRows = (form, answers) => listAnswers(form.fields, answers, '', null);
