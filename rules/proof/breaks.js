// The log's entries about itself. They have the entity "record".
import { countOf } from '../text.js';

const summaryOf = ({ count, faults }) => `${faults?.[0] ?? ''}${count > 1 ? ` There were ${countOf(count, 'fault')} in all.` : ''}`;

/** What a restore, resumption, recovery or acknowledgement says, as a sentence or two. `who` names its actor. */
export const describeBreak = ({ action, after, reason }, who = 'A director') => {
  const facts = after ?? {};
  if (action === 'restore') return `Restored from a backup that held ${countOf(facts.kept, 'entry', 'entries')}.`;
  if (action === 'resume') return `The operator resumed after a failed check. ${summaryOf(facts)}`;
  if (action === 'recover') return `A check failed, and a later one found everything back in place. ${summaryOf(facts)}`;
  return `${who} acknowledged that the history had changed: ${reason}`;
};
