// A report's entries as people read them. A path is `location`, `answers.injury` and so on, as in a case's `revisions`.
import { compileForm } from '../forms/compile.js';
import { formatAnswer } from '../forms/format.js';
import { own } from '../forms/values.js';
import { capitalize } from '../text.js';
import { formatDateTime } from '../time/clock.js';

const PERSON = { kind: 'person' };

const FIXED = {
  title: { label: 'Title', format: (title) => title },
  severity: { label: 'Severity', format: capitalize },
  siteId: { label: 'Site', format: (siteId, { sites }) => sites.find(({ id }) => id === siteId)?.name },
  location: { label: 'Location', format: (location) => location },
  occurredAt: { label: 'Occurred at', format: (time, { zone }) => formatDateTime(time, zone) },
  persons: { label: 'Persons involved', format: (persons) => persons.map((person) => formatAnswer(PERSON, person)).join('\n') },
};

/** An entry as `{ label, text, given }`, in the words of the case's own `type` version and its site's `zone`. `sites` names ids. */
export const describeEntry = (path, value, context) => {
  const fixed = own(FIXED, path);
  const key = path.slice('answers.'.length);
  const field = fixed ?? compileForm(context.type.fields).questions.get(key)?.field ?? { label: key };
  const text = fixed ? value != null && fixed.format(value, context) : formatAnswer(field, value);
  return { label: field.label, text: text || (fixed ? 'Not given' : 'Not answered'), given: Boolean(text) };
};

/** "Location: Gate 3", or "Injury? Yes". */
export const labelled = (label, text) => `${label}${/[?:]$/.test(label) ? '' : ':'} ${text}`;
