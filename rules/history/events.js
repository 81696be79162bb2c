import { titleOf } from '../inbox/inbox.js';
import { MAPPED_PARTS } from '../inbox/inputs.js';
import { shownExternalEvent } from '../inbox/payload.js';
import { quote } from '../forms/values.js';
import { formatDateTime } from '../time/clock.js';
import { describeAnyEvent } from './generic.js';

const place = (path) => (path ? quote(path) : 'not mapped');

const mappingChanges = (before, after) =>
  Object.entries(MAPPED_PARTS).map(
    ([part, label]) => before[part] !== after[part] && `${label}: ${place(after[part])}, before ${place(before[part])}`
  );

const sourceCreate = ({ after: { name, mapping } }) => ({
  sentence: `Source ${quote(name)} added`,
  details: Object.entries(MAPPED_PARTS).map(([part, label]) => mapping[part] && `${label}: ${place(mapping[part])}`),
});

const sourceUpdate = ({ before, after }, { subject: { name } }) => {
  const [sentence, ...details] = [
    'name' in after && `Source ${quote(before.name)} renamed to ${quote(name)}`,
    'active' in after && `Source ${quote(name)} switched ${after.active ? 'on' : 'off'}`,
    ...('mapping' in after ? [`Mapping of ${quote(name)} changed`, ...mappingChanges(before.mapping, after.mapping)] : []),
  ].filter(Boolean);
  return { sentence, details };
};

const namedBy = ({ eventType }) => quote(titleOf(shownExternalEvent({ eventType })));

const aboutExternalEvent =
  (happened) =>
  (_auditEvent, { subject }) =>
    `Event ${namedBy(subject)} from ${subject.sourceName} ${happened}`;

const receive = ({ after }, { zone }) => {
  const { siteName, externalId } = shownExternalEvent({ ...after, payload: null });
  return {
    sentence: `Event ${namedBy(after)} received`,
    details: [[formatDateTime(after.occurredAt, zone), siteName].filter(Boolean).join(' at '), `The sender's id: ${externalId}`],
    who: after.sourceName,
  };
};

const adopt = (auditEvent, context) =>
  describeAnyEvent({ ...auditEvent, before: shownExternalEvent(auditEvent.before), after: shownExternalEvent(auditEvent.after) }, context, 'Event');

export default {
  source: {
    label: 'Integrations',
    noun: 'Source',
    icon: 'power-plug-outline',
    actions: { create: sourceCreate, update: sourceUpdate, rotate: (_auditEvent, { subject }) => `Secret of ${quote(subject.name)} replaced` },
  },
  event: {
    label: 'External events',
    noun: 'Event',
    icon: 'inbox-arrow-down-outline',
    actions: {
      receive,
      adopt,
      convert: aboutExternalEvent('taken into a draft'),
      file: aboutExternalEvent('became an incident'),
      dismiss: aboutExternalEvent('dismissed'),
      return: aboutExternalEvent('returned to the inbox'),
    },
  },
};
