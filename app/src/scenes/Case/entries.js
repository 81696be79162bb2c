// A report's entries as people read them. A path is `location`, `answers.injury` and so on, as in a case's `revisions`.
import { compileForm, fieldAt } from '#rules/forms/compile';
import { formatAnswer } from '#rules/forms/format';
import { capitalize } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import { useSites } from '../../recoil/organization';

const PERSON = { kind: 'person' };

const FIXED = {
  title: { label: 'Title', format: (title) => title },
  severity: { label: 'Severity', format: capitalize },
  siteId: { label: 'Site', format: (siteId, { sites }) => sites.find(({ id }) => id === siteId)?.name },
  location: { label: 'Location', format: (location) => location },
  occurredAt: { label: 'Occurred at', format: (time, { zone }) => formatDateTime(time, zone) },
  persons: { label: 'Persons involved', format: (persons) => persons.map((person) => formatAnswer(PERSON, person)).join('\n') },
};

/** `(path, value) => { label, text }`, in the words of the case's own form version and its site's zone. */
export const useEntryWords = ({ type, site }) => {
  const sites = useSites();
  return (path, value) => {
    const fixed = FIXED[path];
    if (fixed) return { label: fixed.label, text: (value != null && fixed.format(value, { sites, zone: site.timeZone })) || 'Not given' };
    const field = fieldAt(compileForm(type.fields), path.slice('answers.'.length));
    return { label: field.label, text: formatAnswer(field, value) || 'Not answered' };
  };
};
