import choice from './choice';
import date from './date';
import multi from './multi';
import number from './number';
import person from './person';
import repeat from './repeat';
import section from './section';
import text from './text';
import yesno from './yesno';

/**
 * What each kind of field draws:
 * - `Input` asks it in a form. It gets `field`, `path`, `label`, `help`, `required`, `error`, `value` and `onChange`.
 * - `Settings`, if the kind has any, edits them in the builder. `setting(key)` gives an input's value, change and error.
 * - `RuleInput` takes the value that a rule compares it with. A kind with options needs none.
 */
const KIND_INPUTS = { text, number, choice, multi, yesno, date, person, section, repeat };

export default KIND_INPUTS;
