import { VALUE_TESTS } from '../../conditions/shape.js';
import { defineKind, InvalidAnswer } from './define.js';

export default defineKind({
  name: 'Yes or no',
  icon: 'toggle-switch-outline',
  read: (value) => (typeof value === 'boolean' ? value : new InvalidAnswer('Answer yes or no, as true or false.')),
  tests: VALUE_TESTS,
  // "Is answered but is not Yes" says no more than "is No".
  hiddenTests: ['notEquals'],
  valueWords: 'true or false',
});
