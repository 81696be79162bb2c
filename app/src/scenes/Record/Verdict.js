import { unacknowledged } from '#rules/proof/witness';
import { countOf } from '#rules/text';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { isWithheld, when } from './wording';

const FAULTS_SHOWN = 3;

const Failure = ({ failure, isDirector }) => (
  <Notice tone="danger" icon="shield-alert-outline" title="The record may have been altered" message={failure.message}>
    <Text>
      {isDirector
        ? 'A restore from an older backup also does this. Ask whoever runs the server, and save the checkpoint below as evidence.'
        : 'Tell a director in person. You can go on filing reports.'}
    </Text>
    <Text variant="caption" tone="muted">{`First noticed ${when(failure.since)}`}</Text>
  </Notice>
);

const Alarm = ({ alarm: { since, stopped, count, faults } }) => (
  <Notice tone="danger" icon="database-alert-outline" title="The record failed the server's check">
    {faults.slice(0, FAULTS_SHOWN).map(({ message }) => (
      <Text key={message} selectable>
        {message}
      </Text>
    ))}
    {count > FAULTS_SHOWN && <Text>{`And ${countOf(count - FAULTS_SHOWN, 'more fault')}.`}</Text>}
    <Text bold>{`Reports are still taken${stopped ? ', but not signed' : ''}. Ask whoever runs the server to run “sims verify”.`}</Text>
    <Text variant="caption" tone="muted">{`First noticed ${when(since)}`}</Text>
  </Notice>
);

const standingOf = (witness, isDirector) => {
  if (!witness?.verifiedAt) return { title: 'Not verified yet', message: 'This device checks the record as soon as it reaches the server.' };
  if (witness.stopped)
    return { tone: 'warning', title: 'New entries are not being signed', message: 'The server found a fault and has told the directors.' };
  if (isWithheld(witness)) {
    return { tone: 'warning', title: 'The server is not proving its record', message: `It has given no proof since ${when(witness.refusedSince)}.` };
  }
  if (isDirector && unacknowledged(witness.breaks).length > 0) {
    return {
      tone: 'warning',
      title: 'A break awaits your review',
      message: 'Phones that saw the earlier history keep warning until you acknowledge it.',
    };
  }
  const since = witness.changes.length > 0 ? 'the change below' : 'this device first saw it';
  return { tone: 'primary', icon: 'shield-check-outline', title: 'Record verified', message: `Entries have only been added since ${since}.` };
};

/** How the record stands, in a word: by this device's check and, for a director, by the server's own. */
const Verdict = ({ witness, alarm, isDirector }) => (
  <Stack>
    {witness?.failure && <Failure failure={witness.failure} isDirector={isDirector} />}
    {alarm && <Alarm alarm={alarm} />}
    {!witness?.failure && !alarm && <Notice {...standingOf(witness, isDirector)} />}
  </Stack>
);

export default Verdict;
