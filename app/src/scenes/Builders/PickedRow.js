import { View } from 'react-native';
import styled from 'styled-components/native';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { color, TOUCH_SIZE } from '../../utils/theme';

/** Something that was picked, in words, with a button to remove it. With `onPress` the words are a button too. */
const PickedRow = ({ words, onPress, onRemove }) => (
  <Line>
    <Words as={onPress ? Touchable : View} onPress={onPress}>
      <Text>{words}</Text>
    </Words>
    <IconButton icon="close" tone="muted" label={`Remove ${words}`} onPress={onRemove} />
  </Line>
);

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  border-radius: 12px;
  background-color: ${color('card')};
`;

const Words = styled.View`
  flex: 1;
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  padding: 10px 0 10px 12px;
`;

export default PickedRow;
