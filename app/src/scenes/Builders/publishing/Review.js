import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { countOf } from '#rules/text';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import { discardCopy, isUnconfirmed, publishCopy } from '../../../recoil/editing';
import { fetchCasesToMove } from '../../../recoil/versions';
import useForm from '../../../utils/useForm';
import Bullets from '../Bullets';
import useBuilder from '../useBuilder';
import withBuilder from '../withBuilder';
import Conflict from './Conflict';
import FindingList from './FindingList';

const SAFETY = {
  type: 'Cases that are already filed, and drafts already begun, keep the version they have.',
  workflow: 'Open cases keep the version they have. You can move them to this one afterwards.',
};

const UNCONFIRMED = {
  title: 'Not confirmed',
  message: 'The server did not answer, so this may or may not be published. Check your connection and try again. It is never published twice.',
};

// The workflow's screen makes the same offer, so a failed look-up costs nothing.
const hasCasesToMove = (workflowId) =>
  fetchCasesToMove(workflowId).then(
    ({ statuses }) => statuses.length > 0,
    () => false
  );

const Review = ({ builder, navigation }) => {
  const { kind, id, base, value, workflowEntry } = builder;
  const { builder: workflow } = useBuilder(workflowEntry?.id);
  // A type cannot be published without its workflow, so a new workflow goes out with it.
  const parts = workflow && !workflow.published ? [builder, workflow] : [builder];
  const problems = parts.reduce((count, part) => count + Object.keys(part.problems).length, 0);
  const changes = builder.describeChanges(base, value);
  const next = (base?.version ?? 0) + 1;

  const [unconfirmed, setUnconfirmed] = useState(false);

  const form = useForm({
    onSubmit: async () => {
      try {
        if (parts.length > 1) await publishCopy(workflow).then(() => discardCopy(workflow.id));
        await publishCopy(builder);
      } catch (problem) {
        setUnconfirmed(isUnconfirmed(problem));
        // Another director published first. The Conflict screen takes this form's place, so the form shows no error.
        if (problem.current) return showMessage({ message: problem.message, type: 'warning' });
        throw problem;
      }
      const workflowId = kind === 'workflow' ? id : value.workflowId;
      const offerMove = base && (kind === 'workflow' || base.workflowId !== workflowId) && (await hasCasesToMove(workflowId));
      showMessage({ message: `Version ${next} of ${value.name} is published.`, type: 'success' });
      if (offerMove) navigation.replace('MoveCases', { id: workflowId });
      else navigation.goBack();
      discardCopy(id);
    },
  });

  if (builder.isStale && !form.busy) return <Conflict builder={builder} />;

  const footer = changes.length > 0 && (
    <Stack>
      {Boolean(form.error) &&
        (unconfirmed ? <Notice tone="warning" {...UNCONFIRMED} /> : <Notice tone="danger" title="Not published" message={form.error} />)}
      <Button
        label={problems ? `${countOf(problems, 'problem')} to fix first` : `Publish version ${next}`}
        disabled={problems > 0}
        busy={form.busy}
        onPress={form.submit}
      />
    </Stack>
  );
  return (
    <Screen title="Review" subtitle={value.name} footer={footer}>
      <ScrollBody gap={24}>
        <FindingList title="Fix before publishing" tone="danger" builders={parts} of="problems" />
        <FindingList title="Worth a look" tone="warning" builders={parts} of="warnings" />
        {changes.length === 0 && !form.busy && (
          <EmptyState icon="check" title="Nothing to publish" message="This is the same as the version in use." />
        )}
        {changes.length > 0 && (
          <Section title="What changes">
            <Bullets items={changes} />
          </Section>
        )}
        {parts.length > 1 && (
          <Section title="Its new workflow is published with it">
            <Bullets items={workflow.describeChanges(null, workflow.value)} />
          </Section>
        )}
        {workflow?.published && workflow.isEdited && (
          <Notice
            tone="warning"
            message={`Your edits to the workflow ${workflow.value.name} are published separately.`}
            action={{ label: 'Review them', onPress: () => navigation.push('Review', { id: workflow.id }) }}
          />
        )}
        {Boolean(base) && changes.length > 0 && <Notice tone="primary" icon="shield-check-outline" message={SAFETY[kind]} />}
      </ScrollBody>
    </Screen>
  );
};

export default withBuilder(Review);
