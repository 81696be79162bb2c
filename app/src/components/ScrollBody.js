import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import Column from './Column';
import PullToRefresh from './PullToRefresh';

/** A screen's scrolling content, its children `gap` apart. */
const ScrollBody = ({ children, gap = 16, onRefresh, ...props }) => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />} {...props}>
    <Content $gap={gap}>{children}</Content>
  </ScrollView>
);

const Content = styled(Column)`
  gap: ${({ $gap }) => $gap}px;
  padding-top: 16px;
  padding-bottom: 24px;
`;

export default ScrollBody;
