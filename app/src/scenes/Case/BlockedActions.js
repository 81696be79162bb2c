import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { describeCondition } from '#rules/conditions/describe';
import { countOf } from '#rules/text';
import { CASE_ROLES } from '#rules/vocabulary';
import { stepsFor } from '#rules/workflows/actions';
import { scopeOfTypes } from '#rules/workflows/questions';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useSites, useTypes } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { TOUCH_SIZE } from '../../utils/theme';

const ReasonsSheet = ({ type, blocked, onClose }) => {
  const [types, sites] = [useTypes(), useSites()];
  const scope = { ...scopeOfTypes([type], { types: [type, ...types], sites }), absence: "not in this case's form" };
  return (
    <Sheet title="Steps that are not offered" onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      {blocked.map(({ to, label, reason, when }) => (
        <Card key={`${to} ${label}`}>
          <Text bold>{label}</Text>
          <Text>{reason}</Text>
          {Boolean(when) && <Text tone="muted">{`It is offered when ${describeCondition(when, scope)}.`}</Text>}
        </Card>
      ))}
    </Sheet>
  );
};

/** Says that a step which this member might expect is not offered, and opens the reasons. */
const BlockedActions = ({ caseContext }) => {
  const member = useMember();
  const [open, setOpen] = useState(false);
  const { actions, blockedActions: blocked } = useMemo(() => stepsFor(caseContext, member), [caseContext, member]);
  // Steps for other roles are listed only when an investigator or director has no step of their own.
  const isWaiting = actions.length === 0 && !caseContext.incident.closedAt && CASE_ROLES.includes(member.role);
  const missed = blocked.filter(({ forRole }) => forRole || isWaiting);
  if (missed.length === 0) return null;
  return (
    <>
      <Line onPress={() => setOpen(true)}>
        <Icon name="help-circle-outline" tone="onHeader" size={18} />
        <Text variant="caption" tone="onHeader" numberOfLines={2}>
          {`${missed.length === 1 ? `“${missed[0].label}” is` : `${countOf(missed.length, 'step')} are`} not offered. Why?`}
        </Text>
      </Line>
      {open && <ReasonsSheet type={caseContext.type} blocked={blocked} onClose={() => setOpen(false)} />}
    </>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${TOUCH_SIZE}px;
  margin: -4px 0;
`;

export default BlockedActions;
