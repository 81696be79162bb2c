import { compileForm } from '../forms/compile.js';
import { own, quote } from '../forms/values.js';
import { describeBreak } from '../proof/breaks.js';
import { pathOf } from '../record/fold.js';
import { capitalize } from '../text.js';

const ofLog = (sentence) => (event) => ({ sentence, details: [describeBreak(event)], who: "The server's operator" });

const damage = ({ after: { sha256, found } }) => ({
  sentence: `A photo or video was found ${found ? 'changed' : 'missing'} on the server`,
  details: [`Its recorded SHA-256 is ${sha256}`],
});

const shown = (value) => {
  if (value == null) return 'nothing';
  return quote(typeof value === 'string' ? value : JSON.stringify(value));
};

const nameOfPart = (key, type) => {
  const [field, step] = pathOf(key);
  if (field !== 'answers' || !step) return capitalize(field);
  const question = compileForm(type?.fields ?? []).questions.get(step);
  return quote(question?.field.label ?? step);
};

const mismatch = ({ after: { seq, logged, found } }, { type }) => ({
  sentence: `Event ${seq} was found to rest on values that had been changed outside the record`,
  details: Object.keys({ ...logged, ...found }).map(
    (key) => `${nameOfPart(key, type)} was recorded as ${shown(own(logged, key))}, and had been changed to ${shown(own(found, key))}`
  ),
  who: "The server's operator",
});

export default {
  record: {
    label: 'The record itself',
    noun: 'Record',
    icon: 'shield-alert-outline',
    actions: {
      restore: ofLog('Record restored'),
      resume: ofLog('Signing resumed'),
      recover: (event) => ({ sentence: 'Record found whole again', details: [describeBreak(event)] }),
      acknowledge: () => 'A change in the history was acknowledged',
      gap: () => 'An event was lost from this place in the log',
      mend: ({ after }) => `An entry that had been ${after.found ? 'altered' : 'deleted'} in the database was put back as the log has it`,
      damage,
      mismatch,
    },
  },
};
