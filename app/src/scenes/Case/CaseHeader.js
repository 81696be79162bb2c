import styled from 'styled-components/native';
import { permissionsFor } from '#rules/access/cases';
import CaseTags from '../../components/CaseTags';
import HeaderStrip from '../../components/HeaderStrip';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useMemberName } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { color, TOUCH_SIZE } from '../../utils/theme';
import useNow from '../../utils/useNow';
import BlockedActions from './BlockedActions';

const Assignee = ({ caseContext, onAssign }) => {
  const { assigneeId, closedAt } = caseContext.incident;
  const name = useMemberName()(assigneeId);
  const mayAssign = permissionsFor(caseContext, useMember()).assign && !closedAt;
  if (!name && !mayAssign) return null;
  const control = mayAssign && { as: Touchable, onPress: onAssign, 'aria-label': name ? `Assigned to ${name}. Reassign` : 'Assign' };
  return (
    <Holder {...control}>
      <Icon name={name ? 'account-outline' : 'account-plus-outline'} tone="onHeader" size={20} />
      <Text variant="label" tone="onHeader" numberOfLines={1}>
        {name ?? 'Assign'}
      </Text>
      {mayAssign && <Icon name="chevron-down" tone="onHeader" size={18} />}
    </Holder>
  );
};

/** Where the case stands, who has it, and just the steps that this member may take. */
const CaseHeader = ({ caseContext, onAction, onAssign }) => {
  const { incident } = caseContext;
  const now = useNow();
  return (
    <>
      <Standing row>
        <CaseTags grow incident={incident} now={now} testID="case-status" />
        <Assignee caseContext={caseContext} onAssign={onAssign} />
      </Standing>
      {incident.actions.length > 0 && (
        <Steps role="toolbar" aria-label="Actions">
          {incident.actions.map((action) => (
            <Step key={`${action.to} ${action.label}`} onPress={() => onAction(action)}>
              <Text variant="label" tone="onHeader" numberOfLines={1}>
                {action.label}
              </Text>
            </Step>
          ))}
        </Steps>
      )}
      <BlockedActions caseContext={caseContext} />
    </>
  );
};

const Standing = styled(Stack)`
  min-height: ${TOUCH_SIZE}px;
  padding: 8px 0;
  margin-top: -4px;
`;

const Holder = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 48%;
  min-height: ${TOUCH_SIZE}px;
  margin: -8px 0;
`;

const Steps = styled(HeaderStrip)`
  margin-bottom: 4px;
`;

// Outlined, so that a step is not taken for the chosen tab beneath it.
const Step = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  padding: 0 10px;
  border-width: 1.5px;
  border-radius: 16px;
  border-color: ${color('onHeaderMuted')};
`;

export default CaseHeader;
