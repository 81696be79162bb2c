import { unacknowledged } from '#rules/proof/witness';
import { countOf } from '#rules/text';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import CheckProgress from './CheckProgress';
import { checkedAsOf, isWithheld, when } from './wording';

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

const Faults = ({ count, faults }) => (
  <>
    {faults.slice(0, FAULTS_SHOWN).map(({ message }) => (
      <Text key={message} selectable>
        {message}
      </Text>
    ))}
    {count > FAULTS_SHOWN && <Text>{`And ${countOf(count - FAULTS_SHOWN, 'more fault')}.`}</Text>}
  </>
);

const Alarm = ({ alarm, isDirector }) => {
  const nextStep = isDirector ? 'Ask whoever runs the server to run “sims verify”.' : 'Tell a director in person.';
  return (
    <Notice tone="danger" icon="database-alert-outline" title="The record failed the server's check">
      {isDirector && alarm.faults ? <Faults {...alarm} /> : <Text>What you read in a case may not be what was filed.</Text>}
      <Text bold>{`Reports are still taken${alarm.stopped ? ', but not signed' : ''}. ${nextStep}`}</Text>
      <Text variant="caption" tone="muted">{`First noticed ${when(alarm.since)}`}</Text>
    </Notice>
  );
};

// Only the server's check reads the cases, so only it can clear them, and only up to the time that it ran.
const serversWord = ({ checked, checking, asked }) => {
  if (checking) return null;
  if (asked === 'unanswered') return { tone: 'warning', title: "The server's check did not finish", message: 'Choose Check now to try again.' };
  if (!checked?.passed) return { title: 'Cases not checked yet', message: 'Choose Check now to have the server check every case and file.' };
  if (asked === 'answered') {
    const message = `On ${checkedAsOf(checked)}, the server found every case and file as it had signed them.`;
    return { tone: 'primary', icon: 'shield-check-outline', title: 'No fault found', message };
  }
  return {
    icon: 'history',
    title: `Last checked ${checkedAsOf(checked)}`,
    message: 'The server found no fault then. Choose Check now to rule out a change made since.',
  };
};

const standingOf = (witness, server, isDirector) => {
  if (!witness?.verifiedAt) return { title: 'Not checked yet', message: 'This device checks the record as soon as it reaches the server.' };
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
  return serversWord(server);
};

/** How the record stands, by this device's check and by the server's own. */
const Verdict = ({ witness, server, isDirector }) => {
  const { alarm, checking } = server;
  const standing = !witness?.failure && !alarm && standingOf(witness, server, isDirector);
  return (
    <Stack>
      {witness?.failure && <Failure failure={witness.failure} isDirector={isDirector} />}
      {alarm && <Alarm alarm={alarm} isDirector={isDirector} />}
      {standing && <Notice {...standing} />}
      {checking && <CheckProgress {...checking} />}
    </Stack>
  );
};

export default Verdict;
