import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { describeTransition } from '#rules/editing/words';
import { addTransition, describeStatus, shiftStatus, statusSettings } from '#rules/editing/workflow';
import { countOf } from '#rules/text';
import Button from '../../../components/Button';
import LinkRow from '../../../components/LinkRow';
import Notice from '../../../components/Notice';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import { useCasesToMove } from '../../../recoil/versions';
import { color } from '../../../utils/theme';
import ListHeading from '../ListHeading';
import PartRow from '../PartRow';
import ShiftButtons from '../ShiftButtons';

const LeftBehind = ({ id }) => {
  const navigation = useNavigation();
  const count = useCasesToMove(id).data?.statuses.reduce((sum, group) => sum + group.count, 0);
  if (!count) return null;
  const action = { label: 'Move cases', onPress: () => navigation.push('MoveCases', { id }) };
  return <Notice message={`An earlier workflow version still governs ${countOf(count, 'open case')}.`} action={action} />;
};

const StatusesTab = ({ builder, onEditStatus }) => {
  const navigation = useNavigation();
  const { id, value: workflow, problems } = builder;
  const { statuses, transitions } = workflow;
  const [reordering, setReordering] = useState(false);
  const [leaving, setLeaving] = useState(null);

  const openTransition = (index) => navigation.push('TransitionEditor', { id, index: String(index) });
  const connect = (to) => {
    builder.edit((current) => addTransition(current, leaving, to));
    setLeaving(null);
    openTransition(transitions.length);
  };
  const transitionRows = (isListed) =>
    transitions.map(
      (transition, index) =>
        isListed(transition) && (
          <PartRow
            key={index}
            builder={builder}
            at={`transitions.${index}`}
            icon="arrow-right-bottom"
            title={transition.label ? `${transition.label} → ${transition.to}` : transition.to}
            detail={describeTransition(transition, builder.scope)}
            onPress={() => openTransition(index)}
          />
        )
    );

  return (
    <ScrollBody gap={10}>
      {builder.published && <LeftBehind id={id} />}
      {[problems.statuses, problems.closedStatuses, problems.transitions].filter(Boolean).map((message) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      <ListHeading title="Steps of a case" count={statuses.length} reordering={reordering} onReorder={setReordering} />
      {statuses.map((status, index) => (
        <Stack key={status} gap={6} role="group" aria-label={status}>
          <Status
            builder={builder}
            at={[`statuses.${index}`, `dueHours.${status}`]}
            icon={statusSettings(workflow, status).closes ? 'check-circle-outline' : index === 0 ? 'play-circle-outline' : 'circle-outline'}
            title={status}
            detail={describeStatus(workflow, status)}
            onPress={reordering ? undefined : () => onEditStatus(status)}
            aside={
              reordering && (
                <ShiftButtons
                  name={status}
                  index={index}
                  count={statuses.length}
                  onShift={(steps) => builder.edit((current) => shiftStatus(current, status, steps))}
                />
              )
            }
          />
          {!reordering && (
            <Exits>
              {transitionRows(({ from }) => from === status)}
              <Stack row>
                <Button kind="quiet" icon="plus" label="Add transition" disabled={statuses.length < 2} onPress={() => setLeaving(status)} />
              </Stack>
            </Exits>
          )}
        </Stack>
      ))}
      {transitionRows(({ from }) => !statuses.includes(from))}
      {leaving !== null && (
        <Sheet title={`From ${leaving} to…`} onClose={() => setLeaving(null)}>
          <Stack>
            {statuses
              .filter((status) => status !== leaving)
              .map((status) => (
                <LinkRow key={status} label={status} onPress={() => connect(status)} />
              ))}
          </Stack>
        </Sheet>
      )}
    </ScrollBody>
  );
};

const Status = styled(PartRow)`
  background-color: ${color('primarySoft')};
`;

const Exits = styled.View`
  gap: 6px;
  padding-left: 16px;
`;

export default StatusesTab;
