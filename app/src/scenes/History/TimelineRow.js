import styled from 'styled-components/native';
import Stack from '../../components/Stack';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { color } from '../../utils/theme';

/** One stop on a timeline. Its rail runs on to the next row of a List, unless it is the `last`. */
const TimelineRow = ({ icon, tone = 'primary', last, onPress, children }) => (
  <Row {...(onPress && { as: Touchable, onPress })} testID="history-entry">
    <Stack gap={4} align="center">
      <Dot $tone={tone}>
        <Icon name={icon} tone={tone} size={20} />
      </Dot>
      {!last && <Rail />}
    </Stack>
    <Words grow gap={2}>
      {children}
    </Words>
    {Boolean(onPress) && (
      <Arrow>
        <Icon name="chevron-right" size={20} />
      </Arrow>
    )}
  </Row>
);

const Row = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Dot = styled.View`
  padding: 8px;
  border-radius: 18px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;

const Rail = styled.View`
  flex: 1;
  width: 2px;
  margin-bottom: -6px;
  background-color: ${color('line')};
`;

const Words = styled(Stack)`
  padding: 6px 0 8px;
`;

const Arrow = styled.View`
  margin: 8px -4px 0 -8px;
`;

export default TimelineRow;
