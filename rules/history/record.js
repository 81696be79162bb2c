import { describeBreak } from '../proof/breaks.js';

const ofLog = (sentence) => (event) => ({ sentence, details: [describeBreak(event)], who: "The server's operator" });

const damage = ({ after: { sha256, found } }) => ({
  sentence: `A photo or video was found ${found ? 'changed' : 'missing'} on the server`,
  details: [`Its recorded SHA-256 is ${sha256}`],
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
    },
  },
};
