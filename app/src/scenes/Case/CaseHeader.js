import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { permissionsFor } from '#rules/cases/access';
import Button from '../../components/Button';
import CaseTags from '../../components/CaseTags';
import Stack from '../../components/Stack';
import { useMember } from '../../recoil/session';
import { color } from '../../utils/theme';
import useNow from '../../utils/useNow';

/** Where the case stands, and just the steps that this member may take. */
const CaseHeader = ({ file, onAction, onAssign }) => {
  const { incident } = file;
  const member = useMember();
  const now = useNow();
  const mayAssign = permissionsFor(file, member).assign && !incident.closedAt;
  return (
    <Box>
      <CaseTags incident={incident} now={now} testID="case-status" />
      {(mayAssign || incident.actions.length > 0) && (
        <Strip horizontal showsHorizontalScrollIndicator={false}>
          <Actions row role="toolbar" aria-label="Actions">
            {incident.actions.map((action) => (
              <Step key={action.to} kind="onHeader" label={action.label} onPress={() => onAction(action)} />
            ))}
            {mayAssign && <Step kind="onHeader" label={incident.assigneeId ? 'Reassign' : 'Assign'} onPress={onAssign} />}
          </Actions>
        </Strip>
      )}
    </Box>
  );
};

const Box = styled.View`
  gap: 12px;
  margin: 6px 0 4px;
  padding-bottom: 12px;
  border-bottom-width: 1px;
  border-color: ${color('headerPill')};
`;

const Strip = styled(ScrollView)`
  flex-grow: 0;
  margin: 0 -16px;
`;

const Actions = styled(Stack)`
  padding: 0 16px;
`;

const Step = styled(Button)`
  padding: 10px 14px;
`;

export default CaseHeader;
