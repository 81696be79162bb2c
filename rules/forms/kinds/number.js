import { ORDER_TESTS, VALUE_TESTS } from '../../conditions/shape.js';
import { defineKind, InvalidAnswer } from './define.js';
import { boundSettings, sizeProblem } from './settings.js';

export default defineKind({
  name: 'Number',
  icon: 'numeric',
  settings: boundSettings((bound) => (typeof bound === 'number' ? undefined : 'Give a number.')),
  // Adding 0 turns -0 into 0, which is what JSON would store.
  read: (value) => (Number.isFinite(value) ? value + 0 : new InvalidAnswer('Enter a number.')),
  boundsProblem: (answer, field) => sizeProblem('Enter', answer, field),
  csvCell: (answer) => answer,
  tests: [...VALUE_TESTS, ...ORDER_TESTS],
  valueWords: 'a number',
  orderedAs: 'number',
});
