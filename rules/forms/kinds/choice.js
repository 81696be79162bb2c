import { VALUE_TESTS } from '../../conditions/shape.js';
import { findOption, notAnOption, optionLabel } from '../options.js';
import { defineKind, InvalidAnswer } from './define.js';

export default defineKind({
  name: 'One choice',
  icon: 'radiobox-marked',
  hasOptions: true,
  suggestsTitle: true,
  read: (value, field) => findOption(field, value) ?? new InvalidAnswer(notAnOption(value)),
  format: (value, field) => (typeof value === 'string' ? optionLabel(field, value) : undefined),
  tests: VALUE_TESTS,
  matcher: (values, field) => {
    const wanted = new Set(values.map((value) => findOption(field, value)));
    return (answer) => wanted.has(answer);
  },
});
