import { formatSize } from '../media/media.js';
import { capitalize, countOf } from '../text.js';

const aboutFile = (verb) => (_event, context) => {
  const { kind, sizeBytes, sha256 } = context.subject;
  return { sentence: `${capitalize(kind)} ${verb}`, details: [`${formatSize(sizeBytes)}, SHA-256 ${sha256.slice(0, 12)}…`] };
};

const csv = ({ after: { rows, filters } }, { types, sites }) => {
  const nameIn = (list, id) => list.find((row) => row.id === id)?.name;
  const { status, typeId, siteId, severity, assignee, overdue, q } = filters;
  const used = [
    status && `status ${status}`,
    typeId && `type ${nameIn(types, typeId) ?? 'unknown'}`,
    siteId && `site ${nameIn(sites, siteId) ?? 'unknown'}`,
    severity && `${severity} severity`,
    assignee && 'by assignee',
    overdue && 'overdue',
    q && `search "${q}"`,
  ].filter(Boolean);
  return { sentence: `${countOf(rows, 'case')} exported as a spreadsheet`, details: [used.length > 0 && `Filters: ${used.join(', ')}`] };
};

const log = ({ after: { from, to } }) => ({
  sentence: from === 0 ? 'The whole log downloaded' : 'Part of the log downloaded',
  details: [`Entries ${from} to ${to}`],
});

// A note written with a transition is shown on that transition, so its text is not repeated.
const note = ({ after }, { movedTo }) =>
  movedTo
    ? `The note of the move to ${movedTo} was kept in Notes`
    : { sentence: after.amendsId ? 'Note amended' : 'Note added', details: [after.text] };

export default {
  note: {
    label: 'Notes',
    noun: 'Note',
    icon: 'note-text-outline',
    actions: { create: note },
  },
  media: {
    label: 'Photos and videos',
    noun: 'Attachment',
    icon: 'image-outline',
    icons: { seal: 'lock-outline', upload: 'cloud-check-outline' },
    actions: {
      create: aboutFile('attached'),
      upload: aboutFile('received by the server'),
      refuse: aboutFile('refused by the server, for breaking a limit'),
      withdraw: aboutFile('removed from its device before it was uploaded'),
      seal: aboutFile('sealed'),
    },
  },
  export: { label: 'Exports', noun: 'Export', icon: 'tray-arrow-up', actions: { csv, log, bundle: () => 'Case bundle exported' } },
};
