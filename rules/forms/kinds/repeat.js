import { MAX_ROWS } from '../limits.js';
import { isMap } from '../values.js';
import { defineKind, InvalidAnswer } from './define.js';
import { boundSettings, countProblem, sizeProblem } from './settings.js';

const tooManyRows = (count) => (count > MAX_ROWS ? `A repeat can have at most ${MAX_ROWS} rows.` : undefined);

export default defineKind({
  name: 'Repeat',
  icon: 'repeat',
  help: 'The same questions for each person or item. Name one of them, such as Injured person.',
  noun: 'repeat',
  settings: boundSettings((count, side) => countProblem(count, side) ?? tooManyRows(count)),
  isRepeat: true,
  read: (value, field) => {
    if (!Array.isArray(value)) return new InvalidAnswer('Give a list of entries.');
    if (value.length > MAX_ROWS) return new InvalidAnswer(`Add at most ${field.max ?? MAX_ROWS}.`);
    return value.every(isMap) ? value : new InvalidAnswer('Each entry must be a map of answers.');
  },
  boundsProblem: (rows, field) => sizeProblem('Add', rows.length, field),
  csvCell: (rows) => rows?.length,
  tests: ['some', 'answered'],
});
