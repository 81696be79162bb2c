import { once } from '../../conditions/once.js';
import { VALUE_TESTS } from '../../conditions/shape.js';
import { MAX_OPTIONS } from '../limits.js';
import { findOption, notAnOption, optionLabel, placeOfOption } from '../options.js';
import { asText, quote } from '../values.js';
import { defineKind, InvalidAnswer } from './define.js';
import { boundSettings, countProblem, sizeProblem } from './settings.js';

const tooFewOptions = ({ label, options, min }) => (min > options.length ? `${quote(label)} does not have ${min} options.` : undefined);

const setOf = (answer) => new Set(answer);

export default defineKind({
  name: 'Several choices',
  icon: 'checkbox-multiple-marked-outline',
  settings: boundSettings((count, side, field) => countProblem(count, side) ?? (side === 'min' ? tooFewOptions(field) : undefined)),
  hasOptions: true,
  isList: true,
  read: (value, field) => {
    if (!Array.isArray(value) || value.length > MAX_OPTIONS) return new InvalidAnswer('Give a list of options.');
    const places = value.map((item) => placeOfOption(field, item));
    if (places.includes(undefined)) return new InvalidAnswer(notAnOption(value[places.indexOf(undefined)]));
    return [...new Set(places)].sort((a, b) => a - b).map((place) => field.options[place]);
  },
  boundsProblem: (answer, field) => sizeProblem('Choose', answer.length, field),
  format: (value, field) => (Array.isArray(value) ? value.map((option) => optionLabel(field, asText(option))).join(', ') : undefined),
  tests: VALUE_TESTS,
  testWords: {
    equals: 'includes',
    oneOf: 'includes',
    lacks: 'does not include',
    lacksAll: 'includes neither',
    notEquals: 'is answered but does not include',
  },
  matcher: (values, field) => {
    const wanted = [...new Set(values.map((value) => findOption(field, value)))];
    return (answer, state) => {
      const ticked = once(state, answer, setOf);
      return wanted.some((option) => ticked.has(option));
    };
  },
});
