// The answer columns of an export: one for every question of any form version among its rows.
import { compileForm } from '#rules/forms/compile';
import { csvCellOf } from '#rules/forms/format';
import { own } from '#rules/forms/values';
import { fold } from '#rules/text';
import { cell } from './cells.js';

const readEntries = (field, entries = []) => {
  const values = entries.map((entry) => csvCellOf(field, own(entry, field.key)) ?? '');
  if (values.length === 1) return values[0];
  return values.flatMap((value, index) => (value === '' ? [] : `${index + 1}: ${value}`)).join('\n');
};

const questionOf = ({ field, kind, key, repeat }) => {
  if (repeat) {
    const read = (answers) => readEntries(field, own(answers, repeat.key));
    return { path: `${repeat.key}.${key}`, label: `${repeat.field.label}: ${field.label}`, read };
  }
  const label = kind.isRepeat ? `${field.label} (count)` : field.label;
  return { path: key, label, read: (answers) => csvCellOf(field, own(answers, key)) };
};

const questionsOf = (type) =>
  compileForm(type.fields)
    .nodes.filter(({ kind }) => kind.hasAnswer)
    .map(questionOf);

const unusedHeading = (label, typeName, taken) => {
  let heading = label;
  for (let nth = 1; taken.has(fold(heading)); nth++) heading = `${label} (${typeName}${nth > 1 ? ` ${nth}` : ''})`;
  taken.add(fold(heading));
  return heading;
};

// Each answer is preceded by as many commas as skip the columns of other forms.
const writerOf = (placed, width) => {
  const sorted = placed.sort((a, b) => a.column - b.column);
  const steps = sorted.map(({ read, column }, index) => ({ read, commas: ','.repeat(column - (sorted[index - 1]?.column ?? -1)) }));
  const rest = ','.repeat(width - 1 - (sorted.at(-1)?.column ?? -1));
  return (answers) => steps.reduce((line, { read, commas }) => line + commas + cell(read(answers)), '') + rest;
};

/**
 * `{ headings, writers }` for some type versions, given each type's present name by id.
 * `writers` maps each version to a function from answers to the rest of a row.
 * A question keeps one column through rewordings, under its newest label, and types share a column if key and label agree.
 */
export const answerColumns = (versions, nameOf, otherHeadings) => {
  const taken = new Set(otherHeadings.map(fold));
  const headings = [];
  const [byQuestion, byWording] = [new Map(), new Map()];

  const columnOf = (type, { path, label }) => {
    const [question, wording] = [`${type.id} ${path}`, `${path} ${label}`];
    if (!byQuestion.has(question)) {
      if (!byWording.has(wording)) byWording.set(wording, headings.push(unusedHeading(label, nameOf.get(type.id), taken)) - 1);
      byQuestion.set(question, byWording.get(wording));
    }
    return byQuestion.get(question);
  };

  const placements = versions
    .toSorted((a, b) => nameOf.get(a.id).localeCompare(nameOf.get(b.id)) || a.id.localeCompare(b.id) || b.version - a.version)
    .map((type) => [type, questionsOf(type).map((question) => ({ read: question.read, column: columnOf(type, question) }))]);
  return { headings, writers: new Map(placements.map(([type, placed]) => [type, writerOf(placed, headings.length)])) };
};
