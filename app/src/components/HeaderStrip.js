import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

/** A row of controls in a screen's header, which scrolls from edge to edge when they do not fit. */
const HeaderStrip = ({ ref, style, ...props }) => (
  <Strip ref={ref} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={FILL} style={style}>
    <Row {...props} />
  </Strip>
);

const FILL = { flexGrow: 1 };

const Strip = styled(ScrollView)`
  flex-grow: 0;
  margin: 0 -16px -4px;
`;

const Row = styled.View`
  flex-direction: row;
  flex-grow: 1;
  gap: 6px;
  padding: 0 16px;
`;

export default HeaderStrip;
