// Turns any AuditEvent into words. An area's file maps each of its entities to `{ label, noun, icon, icons?, actions }`, where
// `actions[action](event, context)` gives a sentence, or `{ sentence, details?, who?, reason?, device? }`.
import { own } from '../forms/values.js';
import accounts from './accounts.js';
import alerts from './alerts.js';
import cases from './cases.js';
import definitions from './definitions.js';
import { describeClocks, describeDevice } from './device.js';
import events from './events.js';
import evidence from './evidence.js';
import { describeAnyEvent } from './generic.js';
import record from './record.js';
import resources from './resources.js';

const TOPICS = { ...cases, ...evidence, ...alerts, ...resources, ...accounts, ...definitions, ...events, ...record };

/** The entities that the trail can be filtered by, each `{ value, label }`. */
export const ENTITY_CHOICES = Object.entries(TOPICS).map(([value, { label }]) => ({ value, label }));

/** The name of the icon for an event. */
export const iconOf = ({ entity, action }) => own(own(TOPICS, entity)?.icons, action) ?? own(TOPICS, entity)?.icon ?? 'history';

/**
 * An event as `{ sentence, details, who, device, clocks }`. The context gives the `zone` for times; the `members`, `sites`, `types` and
 * `workflows` that name ids, a member with `formerName` if it was another then; the `subject`, which is the event's row as the event
 * left it; and for an event of a case, that case's own `type` version.
 */
export const describeEvent = (event, { members = [], sites = [], types = [], workflows = [], subject = event.after, ...rest }) => {
  const nameOf = (id) => {
    const { displayName = 'An unknown member', formerName } = members.find((member) => member.id === id) ?? {};
    return formerName ? `${displayName} (then ${formerName})` : displayName;
  };
  const context = { ...rest, members, sites, types, workflows, subject, nameOf };
  const topic = own(TOPICS, event.entity);
  const told = own(topic?.actions, event.action)?.(event, context) ?? describeAnyEvent(event, context, topic?.noun);
  const { sentence, details = [], who, reason = event.reason, device = event.device } = typeof told === 'string' ? { sentence: told } : told;
  return {
    sentence: reason ? `${sentence}: ${reason}` : sentence,
    details: details.filter(Boolean),
    who: who ?? (event.actorId ? nameOf(event.actorId) : 'The server'),
    device: describeDevice(device),
    clocks: describeClocks(event.at, device, context.zone),
  };
};
