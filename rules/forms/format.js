import { kindOf } from './kinds/index.js';
import { asText, isAnswered, own } from './values.js';

/** The title of a repeat's row, such as "Injured person 2". */
export const rowTitle = (field, index) => `${field.label} ${index + 1}`;

const listAnswers = (fields, answers, at, group) =>
  (fields ?? []).flatMap((field) => {
    const { key, label } = field;
    const { isSection, isRepeat } = kindOf(field);
    if (isSection) return listAnswers(field.fields, answers, at, at ? group : label);
    const value = own(answers, key);
    if (!isAnswered(value)) return [];
    if (isRepeat && Array.isArray(value)) {
      return value.flatMap((row, index) => listAnswers(field.fields, row, `${key}.${index}.`, rowTitle(field, index)));
    }
    return [{ path: `${at}${key}`, key, label, field, text: formatAnswer(field, value), group }];
  });

const formatRow = (field, row, index) => {
  const parts = listAnswers(field.fields, row, '', null).map(({ label, text }) => `${label}${/[?:]$/.test(label) ? '' : ':'} ${text}`);
  return `${index + 1}. ${parts.join('; ')}`;
};

/** An answer as text for people; empty if there is none. A draft's unfinished answer is shown as it was typed. */
export const formatAnswer = (field, value) => {
  if (!isAnswered(value)) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const kind = kindOf(field);
  if (kind.isRepeat && Array.isArray(value)) return value.map((row, index) => formatRow(field, row, index)).join('\n');
  return kind.format(value, field) ?? asText(value);
};

/** An answer as a CSV cell holds it. */
export const csvCellOf = (field, answer) => {
  const { csvCell } = kindOf(field);
  return csvCell ? csvCell(answer) : formatAnswer(field, answer);
};

/** The answered questions in form order, as `{ path, key, label, field, text, group }`; `group` is the title of the section or row, or null. */
export const answerRows = (form, answers) => listAnswers(form.fields, answers, '', null);
